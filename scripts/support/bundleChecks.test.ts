import { assertBundleSize, assertProductionSources } from './bundleChecks'

describe('assertProductionSources', () => {
  it('when a source is under dev/, throws and names it', () => {
    const sourcePaths = ['/domain/index.ts', '/dev/ports.ts']

    expect(() => assertProductionSources('ios', sourcePaths)).toThrow('/dev/ports.ts')
  })

  it('when a package has its own dev directory, accepts it', () => {
    const sourcePaths = ['domain/index.ts', 'node_modules/library/dev/index.js']

    expect(() => assertProductionSources('ios', sourcePaths)).not.toThrow()
  })

  it('when the paths are not relative to the repository root, throws', () => {
    expect(() => assertProductionSources('ios', ['/app/domain/index.ts'])).toThrow('no path')
  })
})

describe('assertBundleSize', () => {
  it('when the bundle exceeds 7 MB, throws', () => {
    expect(() => assertBundleSize('ios', 7_000_001)).toThrow('7000001 bytes')
  })
})

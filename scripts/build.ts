// Usage: build.ts [app | functions]. Builds both by default.
import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'
import { assertBundleSize, assertProductionSources } from './support/bundleChecks'
import { expoEnvironment, ROOT_DIRECTORY } from './support/environment'
import { buildProductionFunctions } from './support/functionsBundle'
import { runCommand } from './support/processes'
import { runScript } from './support/runScript'

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist')
const PLATFORMS = ['ios', 'android']

async function buildApp(): Promise<void> {
  const parameters = ['export', ...PLATFORMS.flatMap((platform) => ['--platform', platform])]
  parameters.push('--source-maps', '--output-dir', OUTPUT_DIRECTORY)
  // The Hermes compiler ships no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') parameters.push('--no-bytecode')
  await runCommand('expo', parameters, expoEnvironment)

  const metadata = JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'))
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle)
    const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'))
    const { size } = await stat(bundlePath)
    assertProductionSources(platform, sourceMap.sources)
    assertBundleSize(platform, size)
    console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB, production sources only`)
  }
}

async function buildFunctions(): Promise<void> {
  assertProductionSources('functions', await buildProductionFunctions())
  console.log('functions: production sources only')
}

void runScript(async ([target]) => {
  if (target !== 'app') await buildFunctions()
  if (target !== 'functions') await buildApp()
})

import { dependencies } from '../../../package.json'
import licences from './licences.json'

// `node --import tsx scripts/writeLicences.ts` rewrites the file.
it('when the app depends on a package, lists its licence', () => {
  expect(licences.packages.map(({ name }) => name)).toEqual(Object.keys(dependencies))
})

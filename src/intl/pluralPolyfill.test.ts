import { plural } from '@lingui/core/macro'

test('when the engine has no Intl.PluralRules, plurals render after the import', async () => {
  Reflect.deleteProperty(Intl, 'PluralRules')

  await import('./pluralPolyfill')

  const labels = [1, 2].map((count) => plural(count, { one: '# ring', other: '# rings' }))
  expect(labels).toEqual(['1 ring', '2 rings'])
})

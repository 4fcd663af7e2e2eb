import fc from 'fast-check'
import { normalizeText } from './normalizeText'

describe('normalizeText', () => {
  it.each([
    ['capitals', 'Deep WORK', 'deep work'],
    ['composed accents', 'Brené Chödrön', 'brene chodron'],
    ['combining accents', 'Brene\u0301', 'brene'],
    ['letters without a decomposition', 'Søren Straße', 'soren strasse'],
    ['curly quotes', '“Can’t”', `"can't"`],
    ['invisible characters', 'ha\u200bb\u00adi\u200dt\ufeff', 'habit'],
    ['irregular spaces', ' a\u00a0\n\t b ', 'a b'],
    ['full-width letters', 'ＦＬＯＷ', 'flow'],
  ])('when text has %s, returns the plain form', (_, text, expected) => {
    expect(normalizeText(text)).toBe(expected)
  })

  it.each(['習慣がある', '습관', 'мой', 'आदतें', '👩‍👩‍👧 ❤️', '100% a_b'])(
    'when text is %s, keeps it',
    (text) => {
      expect(normalizeText(text)).toBe(text)
    },
  )

  it('when applied twice, changes nothing more', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text))
      }),
      { seed: 1 },
    )
  })

  it('when text is decomposed, gives the same result as for composed text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text.normalize('NFC')))
      }),
      { seed: 2 },
    )
  })
})

import fc from 'fast-check'
import { countGraphemes } from './textLimits'
import { truncateText } from './truncateText'

describe('truncateText', () => {
  it('when text fits exactly, returns it unchanged', () => {
    expect(truncateText('Walk first', 10)).toBe('Walk first')
  })

  it('when the limit falls inside a word, cuts before that word and its comma', () => {
    expect(truncateText('Walk first, breakfast later', 16)).toBe('Walk first…')
  })

  it('when text has no spaces, cuts between graphemes', () => {
    expect(truncateText('👩‍👩‍👧'.repeat(5), 3)).toBe('👩‍👩‍👧👩‍👩‍👧…')
  })

  it('when given any text, stays within maxGraphemes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.nat(12), (text, maxGraphemes) => {
        expect(countGraphemes(truncateText(text, maxGraphemes))).toBeLessThanOrEqual(maxGraphemes)
      }),
      { seed: 1 },
    )
  })
})

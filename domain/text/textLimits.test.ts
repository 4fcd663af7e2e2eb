import fc from 'fast-check'
import { countGraphemes, isWithinLimit, NOTE_LIMIT } from './textLimits'

const graphemeLists = fc.array(fc.constantFrom('a', ' ', 'e\u0301', '👩‍👩‍👧', '🇬🇧', '👍🏽', '한', '\r\n'))

describe('countGraphemes', () => {
  it('when graphemes have several code points, counts each once', () => {
    fc.assert(
      fc.property(graphemeLists, (graphemes) => {
        expect(countGraphemes(graphemes.join(''))).toBe(graphemes.length)
      }),
      { seed: 1 },
    )
  })
})

describe('isWithinLimit', () => {
  it('when bytes are plentiful, accepts exactly up to maxGraphemes', () => {
    fc.assert(
      fc.property(graphemeLists, fc.nat(12), (graphemes, maxGraphemes) => {
        const limit = { maxGraphemes, maxBytes: 1024 }
        expect(isWithinLimit(graphemes.join(''), limit)).toBe(graphemes.length <= maxGraphemes)
      }),
      { seed: 2 },
    )
  })

  it('when one grapheme exceeds maxBytes, returns false', () => {
    expect(isWithinLimit(`a${'\u0301'.repeat(40_000)}`, NOTE_LIMIT)).toBe(false)
  })
})

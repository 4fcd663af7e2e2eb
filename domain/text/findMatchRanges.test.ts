import fc from 'fast-check'
import { findMatchRanges } from './findMatchRanges'

const getMatches = (text, query) =>
  findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end))

describe('findMatchRanges', () => {
  it.each([
    ['occurs twice', 'Good Habits, Bad Habits', 'hab', ['Hab', 'Hab']],
    ['has words in another order', 'Deep Work', 'work deep', ['Deep', 'Work']],
    ['lacks an accent', 'Cafe\u0301 au lait', 'cafe', ['Cafe\u0301']],
    ['lacks an apostrophe', 'Can’t Hurt Me', 'cant', ['Can’t']],
    ['follows an expanded letter and an emoji', 'Straße 👩‍👩‍👧 walk', 'walk', ['walk']],
    ['has overlapping words', 'mindset', 'mind dset', ['mindset']],
    ['has pattern characters', 'up 100% (a.b)', '% .', ['%', '.']],
    ['is blank', 'Flow', '  ', []],
  ])('when the query %s, returns offsets in the original text', (_, text, query, expected) => {
    expect(getMatches(text, query)).toEqual(expected)
  })

  it('when a word is placed in any text, finds it there', () => {
    const anyText = fc.string({ unit: 'grapheme' })
    fc.assert(
      fc.property(anyText, anyText, (before, after) => {
        expect(getMatches(`${before} Crème ${after}`, 'creme')).toContain('Crème')
      }),
      { seed: 1 },
    )
  })

  it('when there are several matches, returns them sorted and disjoint', () => {
    const anyText = fc.string({ unit: fc.constantFrom('a', 'é', 'e', 'ß', 's', ' ') })
    fc.assert(
      fc.property(anyText, anyText, (text, query) => {
        const offsets = findMatchRanges(text, query).flatMap(({ start, end }) => [start, end])
        expect(offsets).toEqual([...new Set(offsets)].sort((left, right) => left - right))
      }),
      { seed: 2 },
    )
  })
})

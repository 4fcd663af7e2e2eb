import fc from 'fast-check'
import { extendsStem } from './extendsStem'

const STEM = 'I lose the most time at'

describe('extendsStem', () => {
  it.each([`${STEM} night`, `${STEM} 9`, `${STEM} 🛋️`, 'The sofa', '夜'])(
    'when the note is "%s", returns true',
    (text) => {
      expect(extendsStem(text, STEM)).toBe(true)
    },
  )

  it.each([
    '',
    ' \n\u200b',
    STEM,
    `${STEM}… `,
    'i LOSE  the most time at.',
    'I lose the mo',
    'most time at',
    '?!',
  ])('when the note is "%s", returns false', (text) => {
    expect(extendsStem(text, STEM)).toBe(false)
  })

  it('when there is no stem, accepts any word', () => {
    expect(extendsStem('ok', null)).toBe(true)
  })

  it('when there is no stem, refuses blank text', () => {
    expect(extendsStem(' ', null)).toBe(false)
  })

  it('when a word follows any stem, returns true', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (stem) => {
        expect(extendsStem(`${stem} home`, stem)).toBe(true)
      }),
      { seed: 1 },
    )
  })
})

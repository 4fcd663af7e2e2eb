import { countWords, splitWords } from './splitWords'

describe('splitWords', () => {
  it('when text has punctuation, returns only the normalized words', () => {
    expect(splitWords('Can’t stop, Self-Reliance!')).toEqual(['cant', 'stop', 'self', 'reliance'])
  })
})

describe('countWords', () => {
  it.each([
    ['', 0],
    ['  one\n two ', 2],
    ['well-made – isn’t it', 3],
  ])('when text is "%s", returns %i', (text, expected) => {
    expect(countWords(text)).toBe(expected)
  })
})

import { getSearchExcerpt } from './getSearchExcerpt'

const getMatches = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end))

test('when the note is short, returns all of it with every match', () => {
  const excerpt = getSearchExcerpt('Alarm, phone, kettle, Phone.', 'phone')

  expect(excerpt.text).toBe('Alarm, phone, kettle, Phone.')
  expect(getMatches(excerpt)).toEqual(['phone', 'Phone'])
})

test('when the match is deep in a long note, returns whole words around it', () => {
  const filler = 'ordinary '.repeat(100)
  const excerpt = getSearchExcerpt(`${filler}héron ${filler}`, 'heron')

  expect(excerpt.text).toMatch(/^…(ordinary )+héron( ordinary)+…$/)
  expect(getMatches(excerpt)).toEqual(['héron'])
})

test('when a long note has no spaces, starts at the match', () => {
  const excerpt = getSearchExcerpt(`${'🙂'.repeat(300)}青鷺です`, '青鷺')

  expect(excerpt.text).toBe('…青鷺です')
})

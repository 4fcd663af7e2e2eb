import { getCoverDesign, getCoverInitial, getCoverTitleScale } from './coverDesign'
import { coverPalettes } from './illustrationTokens'

test('when given a book id, picks the palette and pattern from its hash', () => {
  expect(getCoverDesign('foobar')).toEqual({ palette: coverPalettes[0], pattern: 'triangles' })
})

test.each([
  ['Grit', 0.145],
  ['Essentialism', 1.42 / 12],
  ['The 7 Habits of Highly Effective People', 0.11],
])('when the title is %s, scales it by %f', (title, expectedScale) => {
  expect(getCoverTitleScale(title)).toBeCloseTo(expectedScale)
})

test.each([
  ['The Power of Habit', 'P'],
  ['Atomic Habits', 'A'],
  [' “e\u0301mile”', 'É'],
  ['🌱', ''],
])('when the title is %s, uses the initial "%s"', (title, expectedInitial) => {
  expect(getCoverInitial(title)).toBe(expectedInitial)
})

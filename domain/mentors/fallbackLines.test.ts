import { addDays } from '../calendar'
import { getFallbackMorningLine, getFallbackQuestion } from './fallbackLines'
import { MENTORS } from './mentors'

const twoWeeks = Array.from({ length: 14 }, (_, index) => addDays('2027-12-25', index))

describe.each([
  ['getFallbackQuestion', getFallbackQuestion],
  ['getFallbackMorningLine', getFallbackMorningLine],
])('%s', (_, getLine) => {
  it.each(MENTORS)('when $id is asked daily for two weeks, repeats nothing', ({ id }) => {
    expect(new Set(twoWeeks.map((date) => getLine(id, date))).size).toBe(14)
  })
})

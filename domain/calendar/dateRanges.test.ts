import fc from 'fast-check'
import { addDateToRanges, addDays, countDaysBetween, type DateRange, getLatestDates } from '.'

const OPTIONS = { seed: 20270110, numRuns: 200 }

const dateLists = fc.array(
  fc.integer({ min: 0, max: 40 }).map((dayCount) => addDays('2027-02-10', dayCount)),
  { maxLength: 60 },
)

const createRanges = (dates: string[]) => dates.reduce<DateRange[]>(addDateToRanges, [])

test('for dates added in any order, holds exactly those dates', () => {
  fc.assert(
    fc.property(dateLists, (dates) => {
      expect(getLatestDates(createRanges(dates), 100)).toEqual([...new Set(dates)].sort())
    }),
    OPTIONS,
  )
})

test('for dates added in any order, leaves a gap between ranges', () => {
  fc.assert(
    fc.property(dateLists, (dates) => {
      const ranges = createRanges(dates)
      const gaps = ranges.slice(1).map(({ first }, i) => countDaysBetween(ranges[i].last, first))
      expect(Math.min(...gaps)).toBeGreaterThan(1)
    }),
    OPTIONS,
  )
})

test('when there are more dates than requested, returns the latest', () => {
  const ranges = createRanges(['2027-01-01', '2027-01-02', '2027-01-05'])

  expect(getLatestDates(ranges, 2)).toEqual(['2027-01-02', '2027-01-05'])
})

import { addDays } from './dateArithmetic'

/** Consecutive dates, both ends included. Lists of ranges are sorted and never adjacent. */
export interface DateRange {
  first: string
  last: string
}

export function includesDate(ranges: DateRange[], date: string): boolean {
  return ranges.some((range) => range.first <= date && date <= range.last)
}

export function addDateToRanges(ranges: DateRange[], date: string): DateRange[] {
  if (includesDate(ranges, date)) return ranges
  const previousDate = addDays(date, -1)
  const nextDate = addDays(date, 1)
  return [
    ...ranges.filter((range) => range.last < previousDate),
    {
      first: ranges.find((range) => range.last === previousDate)?.first ?? date,
      last: ranges.find((range) => range.first === nextDate)?.last ?? date,
    },
    ...ranges.filter((range) => range.first > nextDate),
  ]
}

/** Returns at most `count` of the latest dates, oldest first. */
export function getLatestDates(ranges: DateRange[], count: number): string[] {
  const dates: string[] = []
  for (const range of [...ranges].reverse()) {
    for (let date = range.last; date >= range.first; date = addDays(date, -1)) {
      if (dates.length === count) return dates
      dates.unshift(date)
    }
  }
  return dates
}

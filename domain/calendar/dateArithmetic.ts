import { millisecondsInDay } from 'date-fns/constants'

// A `YYYY-MM-DD` string parses as UTC midnight, so these functions never depend on a time zone.

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10)
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay
}

export function getLaterDate(date: string, otherDate: string | null): string {
  return otherDate !== null && otherDate > date ? otherDate : date
}

/** Returns the seven dates of the week that holds `date`. `firstWeekday` is 0 for Sunday. */
export function getWeekDates(date: string, firstWeekday: number): string[] {
  const dayIndex = (new Date(date).getUTCDay() - firstWeekday + 7) % 7
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - dayIndex))
}

import { getFirstWeekday } from '@/intl'
import type { LocalReader } from '@/session'
import { getEffectiveDate, getWeekDates } from '@domain/calendar'
import type { Practice } from '@domain/records'

export interface WeekMark {
  date: string
  isToday: boolean
  /** `inactive` is a date in the future, or before the practice was kept. */
  state: 'done' | 'due' | 'missed' | 'inactive'
}

export interface PracticeSummary {
  practice: Practice
  /** The effective date. */
  date: string
  isDoneToday: boolean
  /** The current week, from the device's first weekday. */
  weekMarks: WeekMark[]
}

export function getPracticeSummary(
  { date, moment }: Pick<LocalReader, 'date' | 'moment'>,
  practice: Practice,
): PracticeSummary {
  const firstDate = getEffectiveDate(new Date(practice.createdAt), moment.timeZone)

  function getMarkState(markDate: string): WeekMark['state'] {
    if (practice.checkOffs.includes(markDate)) return 'done'
    if (markDate === date) return 'due'
    return markDate > date || markDate < firstDate ? 'inactive' : 'missed'
  }

  return {
    practice,
    date,
    isDoneToday: practice.checkOffs.includes(date),
    weekMarks: getWeekDates(date, getFirstWeekday()).map((markDate) => ({
      date: markDate,
      isToday: markDate === date,
      state: getMarkState(markDate),
    })),
  }
}

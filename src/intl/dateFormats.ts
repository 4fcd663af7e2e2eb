import { t } from '@lingui/core/macro'
import { countDaysBetween } from '@domain/calendar'
import { prefers24HourClock } from './deviceLocale'
import { getDateTimeFormatter } from './formatterCache'

const DAYS_IN_WEEK = 7

// Each `date` is a `YYYY-MM-DD` string, which parses as UTC midnight. For a timestamp, pass
// `getLocalDate(timestamp, timeZone)`.
function formatDate(date: string, options: Intl.DateTimeFormatOptions): string {
  return getDateTimeFormatter({ ...options, timeZone: 'UTC' }).format(new Date(date))
}

/** "Thursday 14 January" */
export function formatLongDate(date: string): string {
  return formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' })
}

/** "14 January 2027" */
export function formatDateWithYear(date: string): string {
  return formatDate(date, { day: 'numeric', month: 'long', year: 'numeric' })
}

/** "14 January" */
export function formatDayAndMonth(date: string): string {
  return formatDate(date, { day: 'numeric', month: 'long' })
}

/** "14 Jan" */
export function formatShortDate(date: string): string {
  return formatDate(date, { day: 'numeric', month: 'short' })
}

/** "Thursday" */
export function formatWeekday(date: string): string {
  return formatDate(date, { weekday: 'long' })
}

/** "T" */
export function formatNarrowWeekday(date: string): string {
  return formatDate(date, { weekday: 'narrow' })
}

/** "Today", "Yesterday", a weekday of the past week, "14 Jan", or "14 Jan 2026" in another year. */
export function formatRelativeDay(date: string, today: string): string {
  const elapsedDayCount = countDaysBetween(date, today)
  if (elapsedDayCount === 0) return t`Today`
  if (elapsedDayCount === 1) return t`Yesterday`
  if (elapsedDayCount > 1 && elapsedDayCount < DAYS_IN_WEEK) return formatWeekday(date)
  if (date.slice(0, 4) === today.slice(0, 4)) return formatShortDate(date)
  return formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' })
}

/** "21:05" or "9:05 PM", by the device's clock setting. */
export function formatTime(timestamp: Date, timeZone: string): string {
  const is24Hour = prefers24HourClock()
  const hourCycle = is24Hour === null ? undefined : is24Hour ? 'h23' : 'h12'
  return getDateTimeFormatter({ hour: 'numeric', minute: '2-digit', hourCycle, timeZone }).format(
    timestamp,
  )
}

/** Formats an `HH:mm` string like `formatTime`. */
export function formatTimeOfDay(time: string): string {
  return formatTime(new Date(`1970-01-01T${time}:00Z`), 'UTC')
}

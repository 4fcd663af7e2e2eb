import { millisecondsInMinute } from 'date-fns/constants'
import { lightFormat } from 'date-fns/lightFormat'
import { fromZonedTime } from 'date-fns-tz/fromZonedTime'
import { toZonedTime } from 'date-fns-tz/toZonedTime'
import { addDays } from './dateArithmetic'

export const RELEASE_TIME = '05:00'
const EVENING_START_TIME = '18:00'

// date-fns-tz's own `formatInTimeZone` would add the whole of date-fns to the app's bundle.
function formatInTimeZone(timestamp: Date, timeZone: string, pattern: string): string {
  return lightFormat(toZonedTime(timestamp, timeZone), pattern)
}

export function getLocalDate(timestamp: Date, timeZone: string): string {
  return formatInTimeZone(timestamp, timeZone, 'yyyy-MM-dd')
}

/** Returns `HH:mm`. */
export function getLocalTime(timestamp: Date, timeZone: string): string {
  return formatInTimeZone(timestamp, timeZone, 'HH:mm')
}

/** Returns the date that activity counts toward, which changes at 05:00 local time. */
export function getEffectiveDate(timestamp: Date, timeZone: string): string {
  const localDate = getLocalDate(timestamp, timeZone)
  return getLocalTime(timestamp, timeZone) < RELEASE_TIME ? addDays(localDate, -1) : localDate
}

/** Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. */
export function getZonedTimestamp(date: string, time: string, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}:00`, timeZone)
}

export function getReleaseTime(sealedDate: string, timeZone: string): Date {
  return getZonedTimestamp(addDays(sealedDate, 1), RELEASE_TIME, timeZone)
}

export function isEvening(timestamp: Date, timeZone: string): boolean {
  const localTime = getLocalTime(timestamp, timeZone)
  return localTime >= EVENING_START_TIME || localTime < RELEASE_TIME
}

export function getUtcOffsetMinutes(timestamp: Date, timeZone: string): number {
  const localAsUtc = formatInTimeZone(timestamp, timeZone, "yyyy-MM-dd'T'HH:mm:ss.SSS'Z'")
  return (Date.parse(localAsUtc) - timestamp.getTime()) / millisecondsInMinute
}

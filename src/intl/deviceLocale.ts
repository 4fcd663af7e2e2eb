import { getCalendars, getLocales } from 'expo-localization'

const MONDAY = 1

export function getLanguageTag(): string {
  return getLocales()[0].languageTag
}

/** Returns the first day of the device's week: 0 for Sunday, 1 for Monday. */
export function getFirstWeekday(): number {
  const { firstWeekday } = getCalendars()[0]
  return firstWeekday === null ? MONDAY : firstWeekday - 1
}

/** Returns `null` when the device does not report a preference. */
export function prefers24HourClock(): boolean | null {
  return getCalendars()[0].uses24hourClock
}

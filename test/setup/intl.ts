import { activateLocale } from '@/intl/activateLocale'

// Every test runs on a British English device with a 24-hour clock, unless it overrides these mocks.
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]),
  getCalendars: jest.fn(() => [
    { firstWeekday: 2, timeZone: 'Europe/London', uses24hourClock: true },
  ]),
}))

activateLocale()

import { getCalendars, getLocales } from 'expo-localization'
import { formatLongDate, formatRelativeDay, formatTime, formatTimeOfDay } from './dateFormats'

describe('formatLongDate', () => {
  it('when the device is British, puts the day before the month', () => {
    expect(formatLongDate('2027-01-14')).toBe('Thursday 14 January')
  })

  it('when the device is American, puts the month before the day', () => {
    jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], languageTag: 'en-US' }])

    expect(formatLongDate('2027-01-14')).toBe('Thursday, January 14')
  })
})

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-14', 'Today'],
    ['2027-01-13', 'Yesterday'],
    ['2027-01-08', 'Friday'],
    ['2027-01-07', '7 Jan'],
    ['2027-01-15', '15 Jan'],
    ['2026-12-31', '31 Dec 2026'],
  ])('when today is 2027-01-14 and the date is %s, returns %s', (date, expected) => {
    expect(formatRelativeDay(date, '2027-01-14')).toBe(expected)
  })
})

describe('formatTime', () => {
  it('when given a zone, shows the time in that zone', () => {
    expect(formatTime(new Date('2027-01-14T12:05:00Z'), 'Asia/Tokyo')).toBe('21:05')
  })
})

describe('formatTimeOfDay', () => {
  it('when the device uses a 12-hour clock, shows noon as 12 pm', () => {
    const calendar = { ...getCalendars()[0], uses24hourClock: false }
    jest.mocked(getCalendars).mockReturnValueOnce([calendar])

    expect(formatTimeOfDay('12:30')).toMatch(/^12:30\spm$/)
  })
})

import fc from 'fast-check'
import {
  addDays,
  countDaysBetween,
  getEffectiveDate,
  getLocalDate,
  getLocalTime,
  getReleaseTime,
  getUtcOffsetMinutes,
  getWeekDates,
  isEvening,
  timeZoneSchema,
} from '.'

const OPTIONS = { seed: 20270110, numRuns: 300 }

const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
const timestamps = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2037-01-01'),
  noInvalidDate: true,
})
const dates = timestamps.map((timestamp) => timestamp.toISOString().slice(0, 10))

test('for any zone, releases at 05:00 on the date after the sealed date', () => {
  fc.assert(
    fc.property(dates, timeZones, (date, timeZone) => {
      const releaseTime = getReleaseTime(date, timeZone)
      expect(getLocalDate(releaseTime, timeZone)).toBe(addDays(date, 1))
      expect(getLocalTime(releaseTime, timeZone)).toBe('05:00')
    }),
    OPTIONS,
  )
})

test('for any zone, changes the effective date exactly at the release time', () => {
  fc.assert(
    fc.property(dates, timeZones, (date, timeZone) => {
      const releaseTime = getReleaseTime(date, timeZone)
      expect(getEffectiveDate(new Date(releaseTime.getTime() - 1), timeZone)).toBe(date)
      expect(getEffectiveDate(releaseTime, timeZone)).toBe(addDays(date, 1))
    }),
    OPTIONS,
  )
})

test('for any instant, returns the local date that Intl formats', () => {
  fc.assert(
    fc.property(timestamps, timeZones, (timestamp, timeZone) => {
      const expectedDate = new Intl.DateTimeFormat('sv', { timeZone }).format(timestamp)
      expect(getLocalDate(timestamp, timeZone)).toBe(expectedDate)
    }),
    OPTIONS,
  )
})

test('for any date, counts the days that were added', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount)
    }),
    OPTIONS,
  )
})

test.each([
  ['2027-03-13', '2027-03-14T09:00:00.000Z'],
  ['2027-11-06', '2027-11-07T10:00:00.000Z'],
])('when New York changes its clocks after %s, releases at %s', (date, expectedTime) => {
  expect(getReleaseTime(date, 'America/New_York').toISOString()).toBe(expectedTime)
})

test.each([
  ['04:59', true],
  ['05:00', false],
  ['17:59', false],
  ['18:00', true],
])('when it is %s, isEvening is %s', (time, expected) => {
  expect(isEvening(new Date(`2027-01-10T${time}Z`), 'UTC')).toBe(expected)
})

test('when a zone has a fractional offset, returns it in minutes', () => {
  expect(getUtcOffsetMinutes(new Date('2027-01-10T12:00:00.250Z'), 'Asia/Kathmandu')).toBe(345)
})

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
])('when weeks start on weekday %i, the week of Sunday 10 January starts on %s', (day, first) => {
  expect(getWeekDates('2027-01-10', day)[0]).toBe(first)
})

test('when a zone is unknown, refuses it', () => {
  expect(timeZoneSchema.safeParse('Mars/Olympus').success).toBe(false)
})

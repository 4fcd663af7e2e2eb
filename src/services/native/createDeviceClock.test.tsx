import { getCalendars } from 'expo-localization'
import { AppState } from 'react-native'
import { createDeviceClock } from './createDeviceClock'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }))

function setDeviceTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never)
}

function resumeApp() {
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active')
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-09T08:59:40Z') })
  setDeviceTimeZone('America/New_York')
})

afterEach(() => jest.useRealTimers())

it('when a minute begins, notifies the listener', () => {
  const clock = createDeviceClock()
  const tickTimes: string[] = []
  clock.subscribe(() => tickTimes.push(clock.now().toISOString()))

  jest.advanceTimersByTime(90_000)

  expect(tickTimes).toEqual(['2027-06-09T09:00:00.000Z', '2027-06-09T09:01:00.000Z'])
})

it('when the app resumes in another zone, notifies the listener with that zone', () => {
  const clock = createDeviceClock()
  const timeZones: string[] = []
  clock.subscribe(() => timeZones.push(clock.getTimeZone()))

  setDeviceTimeZone('Europe/London')
  resumeApp()

  expect(timeZones).toEqual(['Europe/London'])
})

it('when the last listener unsubscribes, leaves no timer', () => {
  createDeviceClock().subscribe(() => undefined)()

  expect(jest.getTimerCount()).toBe(0)
})

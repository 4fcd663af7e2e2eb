import * as Notifications from 'expo-notifications'
import { createNotificationReminders } from './createNotificationReminders'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}))

const reminders = createNotificationReminders()

beforeEach(() => jest.clearAllMocks())

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('when the system reports %j, the permission is %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status)

  expect(await reminders.getPermission()).toBe(expectedPermission)
})

test('when requesting permission, creates the channel before the prompt', async () => {
  await reminders.requestPermission()

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  )
})

test('when the user declines the prompt, returns denied', async () => {
  expect(await reminders.requestPermission()).toBe('denied')
})

test('when scheduling, adds a dated notification that links to Today', async () => {
  const time = new Date('2027-03-14T01:00:00Z')

  await reminders.schedule(time, 'You wrote\n“Slept well.”')

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    content: { title: 'You wrote', body: '“Slept well.”', data: { url: 'heartwood://today' } },
    trigger: { type: 'date', date: time, channelId: 'reminders' },
  })
})

test('when cancelling, removes pending and delivered notifications', async () => {
  await reminders.cancel()

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled()
})

test('when cancelling while a notification is being added, cancels after it is added', async () => {
  await Promise.all([reminders.schedule(new Date(), 'Title\nBody'), reminders.cancel()])

  expect(Notifications.scheduleNotificationAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[0],
  )
})

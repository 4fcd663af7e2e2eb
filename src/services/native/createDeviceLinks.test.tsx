import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
} from 'expo-notifications'
import { createDeviceLinks } from './createDeviceLinks'

jest.mock('expo-linking', () => ({ getInitialURL: async () => null, addEventListener: jest.fn() }))
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}))

const createTap = (data: object) => ({ notification: { request: { content: { data } } } }) as never

it('when a notification tap launched the app, returns its url as the initial one', async () => {
  jest.mocked(getLastNotificationResponse).mockReturnValue(createTap({ url: 'heartwood://today' }))

  expect(await createDeviceLinks().getInitialUrl()).toBe('heartwood://today')
})

it('when notifications are tapped in the running app, delivers only those with a url', () => {
  const listener = jest.fn()
  createDeviceLinks().subscribe(listener)
  const [handleTap] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall!

  handleTap(createTap({}))
  handleTap(createTap({ url: 'heartwood://today' }))

  expect(listener.mock.calls).toEqual([['heartwood://today']])
})

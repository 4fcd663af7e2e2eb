import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking'
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications'
import type { Links } from '../Services'

/** Clears the stored response, so that a later `getInitialUrl` does not repeat the tap. */
function consumeNotificationUrl(response: NotificationResponse | null): string | null {
  clearLastNotificationResponse()
  const url = response?.notification.request.content.data?.url
  return typeof url === 'string' ? url : null
}

export function createDeviceLinks(): Links {
  return {
    openUrl: async (url) => void (await openURL(url)),

    openSystemSettings: openSettings,

    getInitialUrl: async () =>
      (await getInitialURL()) ?? consumeNotificationUrl(getLastNotificationResponse()),

    subscribe(listener) {
      const linkSubscription = addEventListener('url', ({ url }) => listener(url))
      const tapSubscription = addNotificationResponseReceivedListener((response) => {
        const url = consumeNotificationUrl(response)
        if (url) listener(url)
      })
      return () => {
        linkSubscription.remove()
        tapSubscription.remove()
      }
    },
  }
}

import { t } from '@lingui/core/macro'
import { Mutex } from 'async-mutex'
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications'
import { Platform } from 'react-native'
import { TODAY_URL } from '@domain/links'
import type { ReminderPermission, Reminders } from '../Reminders'

const CHANNEL_ID = 'reminders'

/** Android reports `denied` before the first prompt, so `canAskAgain` decides. */
function toPermission({ granted, canAskAgain }: NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t`Daily reminder`,
    importance: AndroidImportance.DEFAULT,
  })
}

/** The first line of `text` is the notification's title, and the rest is its body. */
async function scheduleNotification(time: Date, text: string): Promise<void> {
  const [title, ...bodyLines] = text.split('\n')
  await createChannel()
  await scheduleNotificationAsync({
    content: { title, body: bodyLines.join('\n'), sound: true, data: { url: TODAY_URL } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
  })
}

async function cancelNotifications(): Promise<void> {
  await cancelAllScheduledNotificationsAsync()
  await dismissAllNotificationsAsync()
}

export function createNotificationReminders(): Reminders {
  // Keeps the calls in order, so that `cancel` also removes a notification that is being added.
  const mutex = new Mutex()

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel()
      const { granted } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      })
      return granted ? 'granted' : 'denied'
    },

    schedule: (time, text) => mutex.runExclusive(() => scheduleNotification(time, text)),

    cancel: () => mutex.runExclusive(cancelNotifications),
  }
}

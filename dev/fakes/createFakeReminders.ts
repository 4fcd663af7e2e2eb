import type { ReminderPermission, Reminders } from '@/services'

export interface ScheduledReminder {
  /** ISO 8601, in UTC. */
  time: string
  text: string
}

export interface FakeReminders extends Reminders {
  getScheduledReminders(): ScheduledReminder[]
  /** A request turns `undetermined` into `granted`, and leaves `denied` as it is. */
  setPermission(permission: ReminderPermission): void
}

export function createFakeReminders(
  onPermissionGranted: () => void = () => undefined,
): FakeReminders {
  let permission: ReminderPermission = 'undetermined'
  let scheduledReminders: ScheduledReminder[] = []

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted'
        onPermissionGranted()
      }
      return permission
    },
    async schedule(time, text) {
      scheduledReminders = [...scheduledReminders, { time: time.toISOString(), text }]
    },
    async cancel() {
      scheduledReminders = []
    },
    getScheduledReminders: () => scheduledReminders,
    setPermission(nextPermission) {
      permission = nextPermission
    },
  }
}

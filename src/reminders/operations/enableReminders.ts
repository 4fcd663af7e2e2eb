import type { ReminderPermission } from '@/services'
import type { Session } from '@/session'
import { reminderPermissionQuery } from './reminderPermissionQuery'
import { updateReminderSettings } from './updateReminderSettings'

export const DEFAULT_REMINDER_TIME = '08:00'

/** Saves `time` even after a denial, so that reminders start once the system settings allow them. */
export async function enableReminders(session: Session, time: string): Promise<ReminderPermission> {
  const permission = await session.services.reminders.requestPermission()
  await session.queryClient.invalidateQueries(reminderPermissionQuery(session))
  await updateReminderSettings(session, { reminderTime: time })
  return permission
}

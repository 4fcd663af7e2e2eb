import { dispatch, type Session } from '@/session'
import type { Payload } from '@domain/commands'

export type ReminderSettingChanges = Pick<
  Payload<'updateSettings'>,
  'reminderTime' | 'reminderSource' | 'reminderHidesText'
>

/** A user who has answered the offer, or changed a setting, is not offered reminders again. */
export function updateReminderSettings(
  session: Session,
  changes: ReminderSettingChanges,
): Promise<void> {
  return dispatch(session, () => [
    { type: 'updateSettings', payload: { ...changes, reminderOffered: true } },
  ])
}

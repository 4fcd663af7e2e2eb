import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getProgress, getStreak, getUser } from '@domain/records'
import type { ReminderText } from './composeReminderText'
import { DEFAULT_REMINDER_TIME } from './enableReminders'
import { listReminders } from './getUpcomingReminders'

/** Returns the text of the first reminder while the one-time offer is due, and otherwise null. */
export async function getReminderOffer(reader: LocalReader): Promise<ReminderText | null> {
  const { records } = reader
  const { aiRepliesEnabled, reminderOffered, reminderTime } = await getUser(records)
  if (reminderOffered || reminderTime !== null) return null
  if ((await getStreak(records)).sealedRanges.length === 0) return null

  // With AI replies on, a mentor's unlock opens its own sheet, which goes first.
  const { unlockedMentorIds, celebratedMentorIds } = await getProgress(records)
  const hasPendingUnlock = unlockedMentorIds.some((id) => !celebratedMentorIds.includes(id))
  if (aiRepliesEnabled && hasPendingUnlock) return null

  const [firstReminder] = await listReminders(reader, DEFAULT_REMINDER_TIME)
  return firstReminder ?? null
}

export function reminderOfferQuery(session: Session): UseQueryOptions<ReminderText | null> {
  return queryOptions<ReminderText | null>({
    queryKey: ['reminderOffer'],
    queryFn: () => readLocal(session, getReminderOffer),
  })
}

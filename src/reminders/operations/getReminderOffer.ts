import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { getProgress, getStreak, getUser } from '@domain/records'
import { type LocalReader, readLocal, type Session } from '@/session'
import type { ReminderText } from './composeReminderText'
import { DEFAULT_REMINDER_TIME } from './enableReminders'
import { listReminders } from './getUpcomingReminders'

/** Returns the text of the first reminder while the one-time offer is due, and otherwise null. */
export async function getReminderOffer(reader: LocalReader): Promise<ReminderText | null> {
  const { records } = reader
  const { reminderOffered, reminderTime } = await getUser(records)
  if (reminderOffered || reminderTime !== null) return null
  if ((await getStreak(records)).sealedRanges.length === 0) return null

  // A mentor's unlock opens its own sheet, which goes first.
  const { unlockedMentorIds, celebratedMentorIds } = await getProgress(records)
  if (unlockedMentorIds.some((id) => !celebratedMentorIds.includes(id))) return null

  const [firstReminder] = await listReminders(reader, DEFAULT_REMINDER_TIME)
  return firstReminder ?? null
}

export function reminderOfferQuery(session: Session): UseQueryOptions<ReminderText | null> {
  return queryOptions<ReminderText | null>({
    queryKey: ['reminderOffer'],
    queryFn: () => readLocal(session, getReminderOffer),
  })
}

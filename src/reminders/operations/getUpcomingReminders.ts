import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { addDays, getEffectiveDate, getZonedTimestamp } from '@domain/calendar'
import { getDateStatus } from '@domain/progress'
import { getStreak, getUser } from '@domain/records'
import { composeReminderText, type ReminderText } from './composeReminderText'
import { findReminderQuote } from './findReminderQuote'

const REMINDER_COUNT = 14

export interface Reminder extends ReminderText {
  /** A number, not a `Date`, so that the query keeps its result's identity while nothing changes. */
  timeMs: number
}

/** Returns one reminder at the local `time` (`HH:mm`) for each of the next 14 unsealed dates. */
export async function listReminders(reader: LocalReader, time: string): Promise<Reminder[]> {
  const { records, date, moment } = reader
  const streak = await getStreak(records)
  const quote = await findReminderQuote(records, date)

  const reminders: Reminder[] = []
  for (let localDate = date; reminders.length < REMINDER_COUNT; localDate = addDays(localDate, 1)) {
    const timestamp = getZonedTimestamp(localDate, time, moment.timeZone)
    // A reminder before 05:00 belongs to the previous date.
    const reminderDate = getEffectiveDate(timestamp, moment.timeZone)
    if (timestamp > moment.timestamp && getDateStatus(streak, reminderDate) !== 'sealed') {
      reminders.push({ timeMs: timestamp.getTime(), ...composeReminderText(quote, reminderDate) })
    }
  }
  return reminders
}

export async function getUpcomingReminders(reader: LocalReader): Promise<Reminder[]> {
  const { reminderTime } = await getUser(reader.records)
  return reminderTime === null ? [] : listReminders(reader, reminderTime)
}

export function upcomingRemindersQuery(session: Session): UseQueryOptions<Reminder[]> {
  return queryOptions<Reminder[]>({
    queryKey: ['upcomingReminders'],
    queryFn: () => readLocal(session, getUpcomingReminders),
  })
}

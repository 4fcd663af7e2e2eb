import { addDays } from '@domain/calendar'
import { getDay, getDayId, getStreak, getUser, type Note, type RecordSet } from '@domain/records'
import { findDayQuote, findSealQuestion } from '@domain/today'

const QUOTED_DAY_COUNT = 7

export type ReminderQuote =
  { source: 'own'; note: Note } | { source: 'mentor'; mentorId: string; question: string }

async function findLatestNote(records: RecordSet, date: string): Promise<ReminderQuote | null> {
  const dates = Array.from({ length: QUOTED_DAY_COUNT }, (_, index) => addDays(date, -index))
  for (const day of await records.findMany('day', dates.map(getDayId))) {
    const note = await findDayQuote(records, day)
    if (note) return { source: 'own', note }
  }
  return null
}

async function findLatestQuestion(records: RecordSet): Promise<ReminderQuote | null> {
  const sealedDate = (await getStreak(records)).sealedRanges.at(-1)?.last
  if (!sealedDate) return null
  const day = await getDay(records, sealedDate)
  // That day ended with the support message in place of a question.
  if ((await records.find('note', day.sealNoteId))?.isCrisis) return null
  const line = await findSealQuestion(records, day)
  return line ? { source: 'mentor', mentorId: line.mentorId, question: line.text } : null
}

/** Returns what reminders quote as of `date`, or null when their text must be neutral. */
export async function findReminderQuote(
  records: RecordSet,
  date: string,
): Promise<ReminderQuote | null> {
  const { aiRepliesEnabled, reminderHidesText, reminderSource } = await getUser(records)
  if (reminderHidesText) return null
  return aiRepliesEnabled && reminderSource === 'mentor'
    ? findLatestQuestion(records)
    : findLatestNote(records, date)
}

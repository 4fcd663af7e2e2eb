import { getFallbackMorningLine, getFallbackQuestion } from '../mentors'
import { isQuotable } from '../notes'
import {
  type Day,
  getMorningLineId,
  getSealQuestionId,
  getUser,
  type Note,
  type RecordSet,
  type User,
} from '../records'

export interface MentorLine {
  mentorId: string
  text: string
  /** Null for a fallback line, which is not stored. */
  messageId: string | null
}

/** Whether the server owes `day` a seal question and a morning line, if it has none yet. */
export function isMentorContentDue(day: Day, user: User): boolean {
  return day.sealed && user.aiRepliesEnabled && day.aiSettingVersion === user.aiSettingVersion
}

/** Returns the note to quote from `day`: the seal note, else the last task note. */
export async function findDayQuote(records: RecordSet, day: Day): Promise<Note | null> {
  const noteIds = day.sealNoteId ? [...day.taskNoteIds, day.sealNoteId] : day.taskNoteIds
  const notes = await records.findMany('note', noteIds)
  return notes.filter(isQuotable).at(-1) ?? null
}

async function findMentorLine(
  records: RecordSet,
  day: Day,
  messageId: string,
  getFallbackText: (mentorId: string, date: string) => string,
): Promise<MentorLine | null> {
  const { aiRepliesEnabled, activeMentorId } = await getUser(records)
  if (!aiRepliesEnabled || !day.sealed) return null
  const message = await records.find('message', messageId)
  if (message) return { mentorId: message.mentorId, text: message.text, messageId }
  const text = getFallbackText(activeMentorId, day.date)
  return { mentorId: activeMentorId, text, messageId: null }
}

/** Returns null when `day` is unsealed or AI replies are off. */
export function findSealQuestion(records: RecordSet, day: Day): Promise<MentorLine | null> {
  return findMentorLine(records, day, getSealQuestionId(day.date), getFallbackQuestion)
}

/** Returns the line for the morning after `day`, or null as `findSealQuestion` does. */
export function findMorningLine(records: RecordSet, day: Day): Promise<MentorLine | null> {
  return findMentorLine(records, day, getMorningLineId(day.date), getFallbackMorningLine)
}

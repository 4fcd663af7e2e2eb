import { type Day, getUser, type RecordSet } from '@domain/records'
import { findSealQuestion, isMentorContentDue, type MentorLine } from '@domain/today'

/** What closes a sealed day: the mentor's question, or support after crisis wording. */
export type SealResponse =
  | { status: 'none' }
  | { status: 'crisis' }
  /** `isPending` means that `question` is a fallback, and that the server owes another. */
  | { status: 'question'; question: MentorLine; isPending: boolean }

export async function getSealResponse(records: RecordSet, day: Day): Promise<SealResponse> {
  const sealNote = await records.find('note', day.sealNoteId)
  if (sealNote?.isCrisis) return { status: 'crisis' }
  const question = await findSealQuestion(records, day)
  if (!question) return { status: 'none' }
  const isPending = question.messageId === null && isMentorContentDue(day, await getUser(records))
  return { status: 'question', question, isPending }
}

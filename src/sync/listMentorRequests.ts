import { sql } from 'drizzle-orm'
import { type Connection, createRecordSet, recordsTable } from '@/data'
import { addDays, type Moment } from '@domain/calendar'
import { isReplyPending } from '@domain/notes'
import { getDay, getMorningLineId, getSealQuestionId, getUser, type Note } from '@domain/records'
import { getCurrentDate, isMentorContentDue } from '@domain/today'

export interface MentorRequest {
  callable: 'mentorReply' | 'sealDay' | 'morningLine'
  /** The note's id for a reply, and otherwise the day's. */
  recordId: string
}

/** Returns the mentor content that the server owes, in the order in which the user will see it. */
export async function listMentorRequests(
  connection: Connection,
  moment: Moment,
): Promise<MentorRequest[]> {
  const records = createRecordSet(connection)
  const user = await getUser(records)
  if (!user.aiRepliesEnabled) return []

  // Only the server's copy of a note can be answered, so dirty rows wait for their push.
  const rows = await connection
    .select({ data: recordsTable.data })
    .from(recordsTable)
    .where(sql`is_reply_pending = 1 and is_dirty = 0`)
  const requests = rows
    .map((row) => row.data as Note)
    .filter((note) => isReplyPending(note, user))
    .sort((note, otherNote) => Date.parse(note.createdAt) - Date.parse(otherNote.createdAt))
    .map((note): MentorRequest => ({ callable: 'mentorReply', recordId: note.id }))

  const date = await getCurrentDate(records, moment)
  const day = await getDay(records, date)
  if (isMentorContentDue(day, user) && !(await records.find('message', getSealQuestionId(date)))) {
    requests.push({ callable: 'sealDay', recordId: day.id })
  }
  for (const sealedDay of [await getDay(records, addDays(date, -1)), day]) {
    const morningLine = await records.find('message', getMorningLineId(sealedDay.date))
    if (isMentorContentDue(sealedDay, user) && !morningLine) {
      requests.push({ callable: 'morningLine', recordId: sealedDay.id })
    }
  }
  return requests
}

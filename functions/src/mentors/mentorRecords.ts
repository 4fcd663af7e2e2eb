import {
  getDateOfDayId,
  getMorningLineId,
  getSealQuestionId,
  type MentorMessage,
  type Note,
  type RecordSet,
} from '@domain/records'

type MessageFields = Pick<MentorMessage, 'id' | 'mentorId' | 'kind' | 'text'> &
  Partial<Pick<MentorMessage, 'noteId' | 'role' | 'isCrisis'>>

/** `role` defaults to `mentor`. */
export function createMessage(fields: MessageFields, createdAt: Date): MentorMessage {
  return {
    type: 'message',
    role: 'mentor',
    noteId: null,
    isCrisis: false,
    isReported: false,
    createdAt: createdAt.toISOString(),
    ...fields,
  }
}

/** Applies the model's crisis flag, and removes the messages that may repeat the note's words. */
export async function markNoteAsCrisis(records: RecordSet, note: Note): Promise<void> {
  records.put({ ...note, isCrisis: true, replyStatus: 'none' })
  const date = note.dayId ? getDateOfDayId(note.dayId) : note.date
  await records.remove('message', getSealQuestionId(date))
  await records.remove('message', getMorningLineId(date))
}

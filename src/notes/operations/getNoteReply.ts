import { isReplyPending } from '@domain/notes'
import { getReplyId, getUser, type MentorMessage, type Note, type RecordSet } from '@domain/records'

/** What stands under a note. */
export type NoteReply =
  | { status: 'none' }
  | { status: 'crisis' }
  | { status: 'pending'; mentorId: string }
  | { status: 'replied'; message: MentorMessage }

export async function getNoteReply(records: RecordSet, note: Note): Promise<NoteReply> {
  if (note.isCrisis) return { status: 'crisis' }
  const user = await getUser(records)
  if (!user.aiRepliesEnabled) return { status: 'none' }
  if (isReplyPending(note, user)) return { status: 'pending', mentorId: user.activeMentorId }
  const message = await records.find('message', getReplyId(note.id))
  return message ? { status: 'replied', message } : { status: 'none' }
}

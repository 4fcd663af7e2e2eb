import type { CallableRequest } from '@domain/api'
import type { MentorMessage, RecordSet } from '@domain/records'
import type { ChatData } from '../model'
import {
  appendEntries,
  type ChatThread,
  findSendableMessages,
  type ThreadEntry,
} from './chatThread'
import { createMentorData, findEarlierNotes, findNoteTask } from './mentorContext'

export interface ChatContext {
  data: ChatData
  /** The reply or seal question that the user answered, if any. */
  openingEntries: ThreadEntry[]
  /** The notes in `data`. */
  noteIds: string[]
}

function toThreadEntry({ id, noteId }: MentorMessage): ThreadEntry {
  return { messageId: id, noteIds: noteId ? [noteId] : [] }
}

export async function loadChatContext(
  records: RecordSet,
  thread: ChatThread,
  { mentorId, inReplyToId, text }: CallableRequest<'mentorChat'>,
): Promise<ChatContext> {
  const openingMessage = await records.find('message', inReplyToId ?? null)
  const openingEntries =
    openingMessage && openingMessage.kind !== 'chat' ? [toThreadEntry(openingMessage)] : []
  const history = await findSendableMessages(records, appendEntries(thread.entries, openingEntries))

  const topicNoteId = history.filter(({ noteId }) => noteId !== null).at(-1)?.noteId ?? null
  const notes = await findEarlierNotes(records, [topicNoteId], null)
  const taskNotes = notes.filter(({ dayId }) => dayId === null)
  const topicNote = notes.find(({ id }) => id === topicNoteId) ?? taskNotes.at(-1) ?? null
  const task = await findNoteTask(records, topicNote)

  return {
    data: {
      ...(await createMentorData(records, mentorId, task, notes)),
      history: history.map((message) => ({ role: message.role, text: message.text })),
      message: text,
    },
    openingEntries,
    noteIds: notes.map(({ id }) => id),
  }
}

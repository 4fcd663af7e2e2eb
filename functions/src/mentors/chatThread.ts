import type { MentorMessage, RecordSet } from '@domain/records'
import { type DocumentTransaction, getPrivatePath } from '../store'
import { findSendableNotes } from './mentorContext'

const MAX_ENTRY_COUNT = 8

export interface ThreadEntry {
  messageId: string
  /** The notes that the message was written from, and whose words it may repeat. */
  noteIds: string[]
}

/** The end of one mentor's thread, kept as ids so that history needs no query and no text copy. */
export interface ChatThread {
  entries: ThreadEntry[]
  lastCreatedAt: string | null
}

const getThreadPath = (userId: string, mentorId: string): string =>
  getPrivatePath(userId, `chatThread:${mentorId}`)

export async function readThread(
  transaction: DocumentTransaction,
  userId: string,
  mentorId: string,
): Promise<ChatThread> {
  const [document] = await transaction.getAll([getThreadPath(userId, mentorId)])
  return (document as ChatThread | undefined) ?? { entries: [], lastCreatedAt: null }
}

export function writeThread(
  transaction: DocumentTransaction,
  userId: string,
  mentorId: string,
  thread: ChatThread,
): void {
  transaction.set(getThreadPath(userId, mentorId), thread)
}

/** Skips entries that are already present, and drops the oldest ones beyond the maximum. */
export function appendEntries(entries: ThreadEntry[], newEntries: ThreadEntry[]): ThreadEntry[] {
  const missingEntries = newEntries.filter(
    ({ messageId }) => !entries.some((entry) => entry.messageId === messageId),
  )
  return [...entries, ...missingEntries].slice(-MAX_ENTRY_COUNT)
}

/** Returns a time after the thread's last message, so that `createdAt` orders the thread. */
export function getNextMessageTime({ lastCreatedAt }: ChatThread, now: Date): Date {
  return new Date(Math.max(now.getTime(), lastCreatedAt ? Date.parse(lastCreatedAt) + 1 : 0))
}

/** Leaves out reported messages, and those written from a note that may no longer be sent. */
export async function findSendableMessages(
  records: RecordSet,
  entries: ThreadEntry[],
): Promise<MentorMessage[]> {
  const notes = await findSendableNotes(records, [
    ...new Set(entries.flatMap((entry) => entry.noteIds)),
  ])
  const messageIds = entries
    .filter(({ noteIds }) => noteIds.every((noteId) => notes.some(({ id }) => id === noteId)))
    .map(({ messageId }) => messageId)
  return (await records.findMany('message', messageIds)).filter(({ isReported }) => !isReported)
}

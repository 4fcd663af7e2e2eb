import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query'
import { listChildRecords, type RecordPage } from '@/data'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getChatMessageId } from '@domain/api'
import { getLocalDate } from '@domain/calendar'
import { getDay, getSealQuestionId, type MentorMessage } from '@domain/records'
import { findSealQuestion } from '@domain/today'
import { listUnsentMessages, type UnsentMessage } from './unsentMessages'

/** A paid day's 50 messages with their answers, so the break notice sees a whole conversation. */
const PAGE_SIZE = 100

interface ThreadEntry extends Omit<MentorMessage, 'type' | 'noteId'> {
  /** The fallback seal question is not stored, so it can be neither reported nor referenced. */
  isFallback?: boolean
  /** Set while the message is on this device only. */
  unsent?: UnsentMessage
}

export interface ThreadMessage extends ThreadEntry {
  localDate: string
}

type ThreadPage = RecordPage<ThreadMessage>

function toUnsentEntry(unsent: UnsentMessage): ThreadEntry {
  const { messageId, mentorId, text, isCrisis, createdAt } = unsent
  const id = getChatMessageId(messageId)
  const fields = { role: 'user', kind: 'chat', isReported: false } as const
  return { ...fields, id, mentorId, text, isCrisis, createdAt, unsent }
}

async function findFallbackQuestion(
  { records, date }: LocalReader,
  mentorId: string,
): Promise<ThreadEntry | null> {
  const day = await getDay(records, date)
  const question = await findSealQuestion(records, day)
  if (!day.sealedAt || question?.mentorId !== mentorId || question.messageId !== null) return null
  // Seal Day shows the support message in place of the question.
  if ((await records.find('note', day.sealNoteId))?.isCrisis) return null
  return {
    id: getSealQuestionId(date),
    mentorId,
    role: 'mentor',
    kind: 'sealQuestion',
    text: question.text,
    createdAt: day.sealedAt,
    isCrisis: false,
    isReported: false,
    isFallback: true,
  }
}

async function listDeviceEntries(reader: LocalReader, mentorId: string): Promise<ThreadEntry[]> {
  const question = await findFallbackQuestion(reader, mentorId)
  const entries = (await listUnsentMessages(reader.connection, mentorId)).map(toUnsentEntry)
  return question ? [question, ...entries] : entries
}

/** The first page also holds the messages that exist only on this device. */
export async function getThreadPage(
  reader: LocalReader,
  mentorId: string,
  cursor: string | null,
): Promise<ThreadPage> {
  const query = { type: 'message', parentId: mentorId, cursor, limit: PAGE_SIZE } as const
  const { items, nextCursor } = await listChildRecords(reader.connection, query)
  const deviceEntries = cursor === null ? await listDeviceEntries(reader, mentorId) : []
  return {
    items: [...items, ...deviceEntries].map((entry) => ({
      ...entry,
      localDate: getLocalDate(new Date(entry.createdAt), reader.moment.timeZone),
    })),
    nextCursor,
  }
}

function sortOldestFirst({ pages }: InfiniteData<ThreadPage>): ThreadMessage[] {
  return pages
    .flatMap((page) => page.items)
    .sort((message, other) => Date.parse(message.createdAt) - Date.parse(other.createdAt))
}

export const getThreadQueryKey = (mentorId: string): QueryKey => ['thread', mentorId]

export function threadQuery(
  session: Session,
  mentorId: string,
): UseInfiniteQueryOptions<ThreadPage, Error, ThreadMessage[], QueryKey, string | null> {
  return {
    queryKey: getThreadQueryKey(mentorId),
    queryFn: ({ pageParam }) =>
      readLocal(session, (reader) => getThreadPage(reader, mentorId, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: sortOldestFirst,
    // Reopening the chat reads one page, not every page that was scrolled through.
    gcTime: 0,
    meta: { recordTypes: ['message', 'day', 'user'] },
  }
}

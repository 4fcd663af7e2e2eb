import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query'
import { and, count, desc, eq, exists, inArray, isNull } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'
import { type Connection, recordsTable, SEAL_NOTES_PARENT_ID } from '@/data'
import { type LocalReader, readLocal, type Session } from '@/session'
import type { Book } from '@domain/books'
import type { Plan } from '@domain/records'
import { HAS_PRACTICE_PARENT, IS_NOTE, PRACTICE_NOTES_GROUP_ID } from './noteFilters'
import { type Page, selectPage } from './pagination'

export type JournalGroup = { id: string; noteCount: number } & (
  { kind: 'book'; book: Book } | { kind: 'seal' | 'practice' }
)

const notesTable = alias(recordsTable, 'notes')

async function countNotesByParent(
  connection: Connection,
  parentIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await connection
    .select({ parentId: recordsTable.parentId, noteCount: count() })
    .from(recordsTable)
    .where(and(IS_NOTE, inArray(recordsTable.parentId, parentIds)))
    .groupBy(recordsTable.parentId)
  return new Map(rows.map((row) => [row.parentId, row.noteCount]))
}

async function listBookGroups(
  connection: Connection,
  pageIndex: number,
): Promise<Page<JournalGroup>> {
  const planNotes = connection
    .select({ parentId: notesTable.parentId })
    .from(notesTable)
    .where(and(eq(notesTable.type, 'note'), eq(notesTable.parentId, recordsTable.id)))
  const { items: rows, hasNextPage } = await selectPage(
    connection
      .select({ data: recordsTable.data })
      .from(recordsTable)
      .where(and(eq(recordsTable.type, 'plan'), isNull(recordsTable.parentId), exists(planNotes)))
      .orderBy(desc(recordsTable.sortKey)),
    pageIndex,
  )
  const plans = rows.map((row) => row.data as Plan)
  const noteCounts = await countNotesByParent(
    connection,
    plans.map((plan) => plan.id),
  )
  const items = plans.map(({ id, book }): JournalGroup => ({
    kind: 'book',
    id,
    book,
    noteCount: noteCounts.get(id) ?? 0,
  }))
  return { items, hasNextPage }
}

async function listDailyGroups(connection: Connection): Promise<JournalGroup[]> {
  const hasSealParent = eq(recordsTable.parentId, SEAL_NOTES_PARENT_ID)
  const groups: JournalGroup[] = [
    {
      kind: 'seal',
      id: SEAL_NOTES_PARENT_ID,
      noteCount: await connection.$count(recordsTable, and(IS_NOTE, hasSealParent)),
    },
    {
      kind: 'practice',
      id: PRACTICE_NOTES_GROUP_ID,
      noteCount: await connection.$count(recordsTable, and(IS_NOTE, HAS_PRACTICE_PARENT)),
    },
  ]
  return groups.filter((group) => group.noteCount > 0)
}

/**
 * Returns a page of the groups that have notes, with the most recently worked on book first. Seal
 * notes and practice notes follow that book, so that they stay within reach as books accumulate.
 */
export async function listJournalGroups(
  { connection }: LocalReader,
  pageIndex: number,
): Promise<Page<JournalGroup>> {
  const { items: books, hasNextPage } = await listBookGroups(connection, pageIndex)
  const dailyGroups = pageIndex === 0 ? await listDailyGroups(connection) : []
  return { items: [...books.slice(0, 1), ...dailyGroups, ...books.slice(1)], hasNextPage }
}

type GroupPage = Page<JournalGroup>

export function journalGroupsQuery(
  session: Session,
): UseInfiniteQueryOptions<GroupPage, Error, InfiniteData<GroupPage>, QueryKey, number> {
  return {
    queryKey: ['journal', 'groups'],
    queryFn: ({ pageParam }) =>
      readLocal(session, (reader) => listJournalGroups(reader, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, pageIndex) => (page.hasNextPage ? pageIndex + 1 : null),
    meta: { recordTypes: ['note', 'plan'] },
  }
}

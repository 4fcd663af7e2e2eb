import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { and, desc, eq, type SQL } from 'drizzle-orm'
import { recordsTable } from '@/data'
import { type LocalReader, readLocal, type Session } from '@/session'
import type { Note } from '@domain/records'
import { getJournalEntries, type JournalEntry } from './getJournalEntries'
import {
  getSearchCondition,
  HAS_PRACTICE_PARENT,
  IS_NOTE,
  IS_ON_TIMELINE,
  type NoteFilter,
  PRACTICE_NOTES_GROUP_ID,
} from './noteFilters'
import { type Page, selectPage } from './pagination'

function getClauses(filter: NoteFilter): { condition: SQL | undefined; order: SQL } {
  const newestFirst = desc(recordsTable.timelineKey)
  if ('searchQuery' in filter) {
    return { condition: getSearchCondition(filter.searchQuery), order: newestFirst }
  }
  if (filter.groupId === PRACTICE_NOTES_GROUP_ID) {
    return { condition: and(IS_ON_TIMELINE, HAS_PRACTICE_PARENT), order: newestFirst }
  }
  return {
    condition: and(IS_NOTE, eq(recordsTable.parentId, filter.groupId)),
    order: desc(recordsTable.sortKey),
  }
}

/** Returns a page of entries, newest first. A book's entries sort by chapter before time. */
export async function listJournalEntries(
  { connection, records }: LocalReader,
  filter: NoteFilter,
  pageIndex: number,
): Promise<Page<JournalEntry>> {
  const { condition, order } = getClauses(filter)
  const { items: rows, hasNextPage } = await selectPage(
    connection
      .select({ data: recordsTable.data })
      .from(recordsTable)
      .where(condition)
      .orderBy(order),
    pageIndex,
  )
  const notes = rows.map((row) => row.data as Note)
  return { items: await getJournalEntries(records, notes), hasNextPage }
}

export function journalPageQuery(
  session: Session,
  filter: NoteFilter,
  pageIndex: number,
): UseQueryOptions<Page<JournalEntry>> {
  return queryOptions<Page<JournalEntry>>({
    queryKey: ['journal', 'page', filter, pageIndex],
    queryFn: () => readLocal(session, (reader) => listJournalEntries(reader, filter, pageIndex)),
    meta: { recordTypes: ['note', 'message', 'user', 'task', 'chapter'] },
  })
}

import { and, desc, eq, type SQL } from 'drizzle-orm'
import type { Note } from '@domain/records'
import { recordsTable } from '@/data'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getJournalEntries, type JournalEntry } from './getJournalEntries'
import {
  getSearchCondition,
  HAS_PRACTICE_PARENT,
  IS_NOTE,
  IS_ON_TIMELINE,
  type NoteFilter,
  PRACTICE_NOTES_GROUP_ID,
} from './noteFilters'
import { type Page, type PagedQueryOptions, PAGINATION_OPTIONS, selectPage } from './pagination'

/** Bounds the work of a refresh, which reads every loaded page again. */
export const MAX_PAGE_COUNT = 5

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

export function journalEntriesQuery(
  session: Session,
  filter: NoteFilter,
): PagedQueryOptions<JournalEntry> {
  return {
    ...PAGINATION_OPTIONS,
    queryKey: ['journal', 'entries', filter],
    queryFn: ({ pageParam }) =>
      readLocal(session, (reader) => listJournalEntries(reader, filter, pageParam)),
    maxPages: MAX_PAGE_COUNT,
    // A list that opens again starts at its first page.
    gcTime: 0,
    meta: { recordTypes: ['note', 'message', 'user', 'task', 'chapter'] },
  }
}

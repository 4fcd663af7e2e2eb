import { and, eq, gte, isNotNull, lt, type SQL, sql } from 'drizzle-orm'
import { getSearchText, recordsTable } from '@/data'

/** The group that holds the notes of every practice. Any other group's id is its notes' `parentId`. */
export const PRACTICE_NOTES_GROUP_ID = 'practiceNotes'

export type NoteFilter = { groupId: string } | { searchQuery: string }

export const IS_NOTE = eq(recordsTable.type, 'note')

/** `;` is the character after `:`, so this is a prefix match that an index can answer. */
export const HAS_PRACTICE_PARENT = and(
  gte(recordsTable.parentId, 'practice:'),
  lt(recordsTable.parentId, 'practice;'),
)

/** Holds only for notes, and makes SQLite use `records_by_timeline`. */
export const IS_ON_TIMELINE = isNotNull(recordsTable.timelineKey)

export function getSearchWords(searchQuery: string): string[] {
  return [...new Set(getSearchText(searchQuery).split(' '))].filter(Boolean)
}

/** Matches the notes that contain every word. Unlike `LIKE`, `instr` has no wildcards. */
export function getSearchCondition(searchQuery: string): SQL | undefined {
  const words = getSearchWords(searchQuery)
  if (words.length === 0) return sql`0`
  return and(
    IS_ON_TIMELINE,
    ...words.map((word) => sql`instr(${recordsTable.searchText}, ${word}) > 0`),
  )
}

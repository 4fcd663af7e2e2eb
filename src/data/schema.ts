import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Command } from '@domain/commands'
import type { RecordType, StoredRecord } from '@domain/records'

/** The device's copy of the account. `getIndexColumns` derives the columns that lists query by. */
export const recordsTable = sqliteTable(
  'records',
  {
    id: text('id').primaryKey(),
    type: text('type').$type<RecordType>().notNull(),
    parentId: text('parent_id'),
    sortKey: text('sort_key'),
    /** Orders all notes by time, whatever their parent. Null for other records. */
    timelineKey: text('timeline_key'),
    searchText: text('search_text'),
    isReplyPending: integer('is_reply_pending', { mode: 'boolean' }).notNull(),
    /** True from a local command's write until the server's version replaces the row. */
    isDirty: integer('is_dirty', { mode: 'boolean' }).notNull(),
    data: text('data', { mode: 'json' }).$type<StoredRecord>().notNull(),
  },
  (table) => [
    index('records_by_parent').on(table.type, table.parentId, table.sortKey),
    // It holds the filtered columns, so that a search reads only the rows that match.
    index('records_by_timeline')
      .on(table.timelineKey, table.parentId, table.searchText)
      .where(sql`timeline_key IS NOT NULL`),
    index('records_dirty')
      .on(table.id)
      .where(sql`is_dirty = 1`),
    index('records_reply_pending')
      .on(table.id)
      .where(sql`is_reply_pending = 1`),
  ],
)

/** Commands that the server has not answered, in the order in which they happened. */
export const outboxTable = sqliteTable('outbox', {
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  command: text('command', { mode: 'json' }).$type<Command>().notNull(),
})

/** State that stays on this device, such as drafts and the pull cursor. */
export const localValuesTable = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
})

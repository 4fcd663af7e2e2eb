import { and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm'
import { type RecordOfType, RecordSet, type RecordType, type StoredRecord } from '@domain/records'
import { getIndexColumns } from './getIndexColumns'
import type { Connection } from './openDatabase'
import { recordsTable } from './schema'

export function createRecordSet(connection: Connection): RecordSet {
  return new RecordSet(async (ids) => {
    const rows = await connection
      .select({ data: recordsTable.data })
      .from(recordsTable)
      .where(inArray(recordsTable.id, ids))
    return rows.map((row) => row.data)
  })
}

export async function writeRecords(
  connection: Connection,
  records: StoredRecord[],
  { isDirty }: { isDirty: boolean },
): Promise<void> {
  if (records.length === 0) return
  const rows = records.map((data) => ({
    id: data.id,
    type: data.type,
    ...getIndexColumns(data),
    isDirty,
    data,
  }))
  await connection
    .insert(recordsTable)
    .values(rows)
    .onConflictDoUpdate({
      target: recordsTable.id,
      set: {
        type: sql`excluded.type`,
        parentId: sql`excluded.parent_id`,
        sortKey: sql`excluded.sort_key`,
        timelineKey: sql`excluded.timeline_key`,
        searchText: sql`excluded.search_text`,
        isReplyPending: sql`excluded.is_reply_pending`,
        isDirty: sql`excluded.is_dirty`,
        data: sql`excluded.data`,
      },
    })
}

export interface RecordPage<Item> {
  items: Item[]
  /** The `cursor` of the next page, or null on the last one. */
  nextCursor: string | null
}

/** Returns a page of a parent's records, in descending `sortKey` order. */
export async function listChildRecords<Type extends RecordType>(
  connection: Connection,
  query: { type: Type; parentId: string; cursor: string | null; limit: number },
): Promise<RecordPage<RecordOfType<Type>>> {
  const rows = await connection
    .select({ data: recordsTable.data, sortKey: recordsTable.sortKey })
    .from(recordsTable)
    .where(
      and(
        eq(recordsTable.type, query.type),
        eq(recordsTable.parentId, query.parentId),
        query.cursor === null ? undefined : lt(recordsTable.sortKey, query.cursor),
      ),
    )
    .orderBy(desc(recordsTable.sortKey))
    .limit(query.limit + 1)
  const pageRows = rows.slice(0, query.limit)
  return {
    items: pageRows.map((row) => row.data as RecordOfType<Type>),
    nextCursor: rows.length > query.limit ? (pageRows.at(-1)?.sortKey ?? null) : null,
  }
}

/** Returns the records of a type that has no parent, such as plans, in descending `sortKey` order. */
export async function listRecords<Type extends RecordType>(
  connection: Connection,
  type: Type,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<RecordOfType<Type>[]> {
  const rows = await connection
    .select({ data: recordsTable.data })
    .from(recordsTable)
    .where(and(eq(recordsTable.type, type), isNull(recordsTable.parentId)))
    .orderBy(desc(recordsTable.sortKey))
    .limit(limit)
  return rows.map((row) => row.data as RecordOfType<Type>)
}

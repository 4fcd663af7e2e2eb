import { eq, like } from 'drizzle-orm'
import type { NoteTarget } from '@domain/notes'
import type { Connection } from './openDatabase'
import { localValuesTable } from './schema'

export const getNewNoteDraftKey = (target: NoteTarget): string => `draft:newNote:${target.id}`

export const getNoteEditDraftKey = (noteId: string): string => `draft:noteEdit:${noteId}`

export async function getLocalValue<Value>(
  connection: Connection,
  key: string,
): Promise<Value | null> {
  const [row] = await connection
    .select()
    .from(localValuesTable)
    .where(eq(localValuesTable.key, key))
  return row ? (row.value as Value) : null
}

/** Returns each value whose key starts with `keyPrefix`, with the rest of its key. */
export async function listLocalValues<Value>(
  connection: Connection,
  keyPrefix: string,
): Promise<[keySuffix: string, value: Value][]> {
  const rows = await connection
    .select()
    .from(localValuesTable)
    .where(like(localValuesTable.key, `${keyPrefix}%`))
  return rows.map(({ key, value }) => [key.slice(keyPrefix.length), value as Value])
}

/** `value` is stored as JSON. */
export async function setLocalValue(
  connection: Connection,
  key: string,
  value: unknown,
): Promise<void> {
  await connection
    .insert(localValuesTable)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValuesTable.key, set: { value } })
}

export async function removeLocalValue(connection: Connection, key: string): Promise<void> {
  await connection.delete(localValuesTable).where(eq(localValuesTable.key, key))
}

import { eq } from 'drizzle-orm'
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

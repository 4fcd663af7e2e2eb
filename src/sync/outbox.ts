import { asc, count, lte } from 'drizzle-orm'
import { type Connection, createRecordSet, outboxTable, writeRecords } from '@/data'
import { type Command, runCommand } from '@domain/commands'
import type { StoredRecord } from '@domain/records'

export interface OutboxEntry {
  sequence: number
  command: Command
}

/** Applies `commands` locally and queues them. Call it in a transaction, so both or neither hold. */
export async function enqueueCommands(
  connection: Connection,
  commands: Command[],
  now: Date,
): Promise<StoredRecord[]> {
  const records = createRecordSet(connection)
  for (const command of commands) await runCommand(records, command, now)
  const changes = records.getChanges()
  await writeRecords(connection, changes, { isDirty: true })
  await connection.insert(outboxTable).values(commands.map((command) => ({ command })))
  return changes
}

export function listOutboxEntries(connection: Connection, limit: number): Promise<OutboxEntry[]> {
  return connection.select().from(outboxTable).orderBy(asc(outboxTable.sequence)).limit(limit)
}

export async function removeOutboxEntries(
  connection: Connection,
  lastSequence: number,
): Promise<void> {
  await connection.delete(outboxTable).where(lte(outboxTable.sequence, lastSequence))
}

export async function countOutboxEntries(connection: Connection): Promise<number> {
  const [row] = await connection.select({ entryCount: count() }).from(outboxTable)
  return row?.entryCount ?? 0
}

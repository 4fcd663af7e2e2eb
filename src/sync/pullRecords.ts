import { inArray, sql } from 'drizzle-orm'
import { type Connection, getLocalValue, recordsTable, setLocalValue, writeRecords } from '@/data'
import type { RecordCursor } from '@/services'
import { AppError } from '@domain/errors'
import type { StoredRecord } from '@domain/records'
import { countOutboxEntries } from './outbox'
import type { SyncContext } from './SyncContext'

const PULL_STATE_KEY = 'pullState'
const DIRTY_BATCH_SIZE = 30

interface PullState {
  cursor: RecordCursor | null
  /** False between the pages of one pull, when the cursor can be inside a revision. */
  isComplete: boolean
  /** The account's revision when the page was read. */
  accountRevision: number
}

async function getPullState(connection: Connection): Promise<PullState> {
  const state = await getLocalValue<PullState>(connection, PULL_STATE_KEY)
  return state ?? { cursor: null, isComplete: false, accountRevision: 1 }
}

function getProgress({ cursor, isComplete, accountRevision }: PullState): number | null {
  return isComplete ? null : Math.min(1, (cursor?.revision ?? 0) / accountRevision)
}

/** Returns how far an interrupted pull got, or null when the last one was complete. */
export async function findHistoryProgress(connection: Connection): Promise<number | null> {
  return getProgress(await getPullState(connection))
}

/**
 * Writes server records unless a command is queued, whose effect they would lack.
 * Returns whether it wrote.
 */
async function applyServerRecords(
  context: SyncContext,
  records: StoredRecord[],
  writeAlso: (connection: Connection) => Promise<unknown>,
): Promise<boolean> {
  const isApplied = await context.database.write(async (connection) => {
    if ((await countOutboxEntries(connection)) > 0) return false
    await writeRecords(connection, records, { isDirty: false })
    await writeAlso(connection)
    return true
  })
  if (isApplied && records.length > 0) context.onRecordsChanged(records.map(({ type }) => type))
  return isApplied
}

async function pullPages(context: SyncContext, revision: number): Promise<boolean> {
  const { userId, database, backend, batchSizes } = context
  let state = await database.read(getPullState)
  if (state.isComplete && state.cursor?.revision === revision) return true

  do {
    context.onHistoryProgress(getProgress(state))
    const page = await backend.listRecords(userId, state.cursor, batchSizes.recordsPerPage)
    const last = page.at(-1)
    const nextState: PullState = {
      cursor: last ? { revision: last.revision, id: last.record.id } : state.cursor,
      isComplete: page.length < batchSizes.recordsPerPage,
      accountRevision: revision,
    }
    const records = page.map(({ record }) => record)
    const isApplied = await applyServerRecords(context, records, (connection) =>
      setLocalValue(connection, PULL_STATE_KEY, nextState),
    )
    if (!isApplied) return false
    state = nextState
  } while (!state.isComplete)
  context.onHistoryProgress(null)
  return true
}

/** A row stays dirty when the server refused its command or gave it another effect. */
async function replaceDirtyRows(context: SyncContext): Promise<boolean> {
  for (;;) {
    const rows = await context.database.read((connection) =>
      connection
        .select({ id: recordsTable.id })
        .from(recordsTable)
        // SQLite uses a partial index only when the condition is literal.
        .where(sql`is_dirty = 1`)
        .limit(DIRTY_BATCH_SIZE),
    )
    if (rows.length === 0) return true

    const ids = rows.map((row) => row.id)
    const records = await context.backend.getRecords(context.userId, ids)
    const missingIds = ids.filter((id) => !records.some((record) => record.id === id))
    const isApplied = await applyServerRecords(context, records, (connection) =>
      connection.delete(recordsTable).where(inArray(recordsTable.id, missingIds)),
    )
    if (!isApplied) return false
    if (missingIds.length > 0) context.onRecordsChanged(['tombstone'])
  }
}

/** Brings the device level with the server. Returns false when a new command interrupted it. */
export async function pullRecords(context: SyncContext): Promise<boolean> {
  const revision = await context.backend.getRevision(context.userId)
  if (revision === null) throw new AppError('account-deleted', 'The account does not exist')
  return (await pullPages(context, revision)) && replaceDirtyRows(context)
}

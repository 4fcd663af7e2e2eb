import { removeLocalValue } from '@/data'
import { enqueueCommands } from '@/sync'
import type { Action } from '@domain/commands'
import { refreshQueries } from './queryClient'
import { createLocalReader, type LocalReader } from './readLocal'
import { getMoment, type Session } from './Session'

interface DispatchOptions {
  /** A draft to remove in the same transaction, so that its text is always in one of the two. */
  draftKey?: string
  /** When the user acted, if that was before now. */
  occurredAt?: Date
}

/**
 * Applies the actions from `createActions` as commands and queues them for the server, all or
 * none. Resolves once the screens' queries show the change; rejects with an `AppError` on refusal.
 */
export async function dispatch(
  session: Session,
  createActions: (reader: LocalReader) => Action[] | Promise<Action[]>,
  { draftKey, occurredAt }: DispatchOptions = {},
): Promise<void> {
  const { timestamp: now, timeZone } = getMoment(session)
  const timestamp = occurredAt ?? now

  const changes = await session.database.write(async (connection) => {
    const actions = await createActions(
      await createLocalReader(connection, { timestamp, timeZone }),
    )
    if (draftKey) await removeLocalValue(connection, draftKey)
    if (actions.length === 0) return []
    const commands = actions.map((action) => ({
      ...action,
      id: session.services.createId(),
      occurredAt: timestamp.toISOString(),
      timeZone,
    }))
    return enqueueCommands(connection, commands, now)
  })

  await refreshQueries(
    session.queryClient,
    changes.map((record) => record.type),
  )
  session.sync.requestSync()
}

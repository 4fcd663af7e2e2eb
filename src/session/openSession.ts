import { createRecordSet, openDatabase } from '@/data'
import type { Services } from '@/services'
import { type BatchSizes, createSyncEngine, findHistoryProgress } from '@/sync'
import { createQueryClient, refreshQueries } from './queryClient'
import { getMoment, type Session } from './Session'

export const getDatabaseName = (userId: string): string => `heartwood-${userId}.db`

export async function closeSession(session: Session): Promise<void> {
  session.sync.stop()
  session.queryClient.clear()
  await session.database.close()
}

/**
 * Opens the account's database. It needs the network only on a device that has never held the
 * account. Background sync begins with `session.sync.start()`.
 */
export async function openSession(
  services: Services,
  userId: string,
  batchSizes?: BatchSizes,
): Promise<Session> {
  const database = await openDatabase(await services.sqlStorage.open(getDatabaseName(userId)))
  const queryClient = createQueryClient()
  const sync = createSyncEngine({
    userId,
    database,
    services,
    batchSizes,
    getMoment: () => getMoment({ services }),
    onRecordsChanged: (types) => void refreshQueries(queryClient, types),
  })
  const session = { userId, services, database, queryClient, sync }

  try {
    const user = await database.read((connection) =>
      createRecordSet(connection).find('user', 'user'),
    )
    if (!user) await sync.pullCurrentRecords()
    sync.status.setState({ historyProgress: await database.read(findHistoryProgress) })
  } catch (error) {
    await closeSession(session)
    throw error
  }
  return session
}

import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { getLocalValue, setLocalValue } from '@/data'
import { type LocalReader, readLocal, refreshQueries, type Session } from '@/session'
import { getAccess } from './getAccess'

const NOTICE_DAY_COUNT = 3
const DISMISSED_KEY = 'fullAccessNoticeDismissed'

/** Returns the date on which full access ends, or null while no notice is due. */
export async function getFullAccessNoticeDate(reader: LocalReader): Promise<string | null> {
  const access = await getAccess(reader)
  if (access.tier !== 'fullAccess' || access.remainingDayCount > NOTICE_DAY_COUNT) return null
  return (await getLocalValue(reader.connection, DISMISSED_KEY)) ? null : access.endDate
}

export function fullAccessNoticeQuery(session: Session): UseQueryOptions<string | null> {
  return queryOptions<string | null>({
    queryKey: ['fullAccessNotice'],
    queryFn: () => readLocal(session, getFullAccessNoticeDate),
  })
}

export async function dismissFullAccessNotice(session: Session): Promise<void> {
  await session.database.write((connection) => setLocalValue(connection, DISMISSED_KEY, true))
  await refreshQueries(session.queryClient, [])
}

import { millisecondsInDay } from 'date-fns/constants'
import { getLocalValue, setLocalValue } from '@/data'
import { callServer, readLocal, type Session } from '@/session'
import { getUser } from '@domain/records'

const LAST_REFRESH_KEY = 'entitlementRefresh'

interface LastRefresh {
  timeMs: number
  token: string | null
}

function isRefreshDue(last: LastRefresh | null, current: LastRefresh): boolean {
  if (!last || last.token !== current.token) return true
  return Math.abs(current.timeMs - last.timeMs) >= millisecondsInDay
}

/**
 * Has the server ask the store again, at most daily. A receipt that the server has not seen, such as
 * a pending purchase that completed while the app was closed, goes at once.
 */
export async function refreshEntitlement(session: Session): Promise<void> {
  const { billing, clock } = session.services
  // A device without a working store can still hold a subscription bought on another.
  const receipt = await billing.status().catch(() => null)
  const current: LastRefresh = { timeMs: clock.now().getTime(), token: receipt?.token ?? null }
  const isDue = await readLocal(session, async ({ connection, records }) => {
    if (!receipt && !(await getUser(records)).proActive) return false
    return isRefreshDue(await getLocalValue<LastRefresh>(connection, LAST_REFRESH_KEY), current)
  })
  if (!isDue) return

  await callServer(session, 'recordEntitlement', { receipt, isAutomatic: true })
  await session.database.write((connection) => setLocalValue(connection, LAST_REFRESH_KEY, current))
}

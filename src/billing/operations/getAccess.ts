import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { millisecondsInDay } from 'date-fns/constants'
import { type LocalReader, readLocal, type Session } from '@/session'
import { FULL_ACCESS_DAYS, hasFullAccess, hasSubscription } from '@domain/access'
import { getLocalDate } from '@domain/calendar'
import { type BillingPlan, getUser } from '@domain/records'

export interface Subscription {
  tier: 'plus'
  plan: BillingPlan | null
  /** The local date on which the paid period ends. */
  endDate: string
  willRenew: boolean
}

export type Access =
  | Subscription
  | { tier: 'fullAccess'; endDate: string; remainingDayCount: number }
  | { tier: 'free' }

export async function getAccess({ records, moment }: LocalReader): Promise<Access> {
  const { timestamp, timeZone } = moment
  const user = await getUser(records)
  if (user.proRenewsAt && hasSubscription(user, timestamp)) {
    const endDate = getLocalDate(new Date(user.proRenewsAt), timeZone)
    return { tier: 'plus', plan: user.proPlan, endDate, willRenew: user.proWillRenew }
  }
  if (!hasFullAccess(user, timestamp)) return { tier: 'free' }

  const endTime = new Date(user.fullAccessUntil)
  const dayCount = Math.ceil((endTime.getTime() - timestamp.getTime()) / millisecondsInDay)
  return {
    tier: 'fullAccess',
    endDate: getLocalDate(endTime, timeZone),
    // The device's clock can be behind the server's.
    remainingDayCount: Math.min(dayCount, FULL_ACCESS_DAYS),
  }
}

export function accessQuery(session: Session): UseQueryOptions<Access> {
  return queryOptions<Access>({
    queryKey: ['access'],
    queryFn: () => readLocal(session, getAccess),
  })
}

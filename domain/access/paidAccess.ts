import { millisecondsInDay } from 'date-fns/constants'
import type { User } from '../records'

export const FULL_ACCESS_DAYS = 15

const RENEWAL_GRACE_DAYS = 3

export function hasFullAccess(user: User, timestamp: Date): boolean {
  return timestamp.getTime() < Date.parse(user.fullAccessUntil)
}

export function hasSubscription(user: User, timestamp: Date): boolean {
  if (!user.proActive || user.proRenewsAt === null) return false
  const graceMs = user.proWillRenew ? RENEWAL_GRACE_DAYS * millisecondsInDay : 0
  return timestamp.getTime() < Date.parse(user.proRenewsAt) + graceMs
}

export function hasPaidAccess(user: User, timestamp: Date): boolean {
  return hasFullAccess(user, timestamp) || hasSubscription(user, timestamp)
}

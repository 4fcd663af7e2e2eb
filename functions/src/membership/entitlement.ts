import { getUser, type RecordSet, type User } from '@domain/records'
import type { VerifiedPurchase } from '../services/ServerServices'

type Entitlement = Pick<User, 'proActive' | 'proPlan' | 'proRenewsAt' | 'proWillRenew'>

export const NO_ENTITLEMENT: Entitlement = {
  proActive: false,
  proPlan: null,
  proRenewsAt: null,
  proWillRenew: false,
}

export function toEntitlement(purchase: VerifiedPurchase): Entitlement {
  if (!purchase.isActive) return NO_ENTITLEMENT
  return {
    proActive: true,
    proPlan: purchase.plan,
    proRenewsAt: purchase.expiresAt,
    proWillRenew: purchase.willRenew,
  }
}

/** Writes only when a value differs, so that a daily refresh adds no revision. */
export async function updateUser(records: RecordSet, changes: Partial<User>): Promise<void> {
  const user = await getUser(records)
  const updatedUser = { ...user, ...changes }
  const fields = Object.keys(changes) as (keyof User)[]
  if (fields.some((field) => updatedUser[field] !== user[field])) records.put(updatedUser)
}

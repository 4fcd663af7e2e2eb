import { callServer, type Session } from '@/session'
import { hasErrorCode } from '@domain/errors'
import type { BillingPlan } from '@domain/records'

/** `unconfirmed` is a payment that the server has not verified yet. `refreshEntitlement` retries. */
export type PurchaseOutcome = 'purchased' | 'unconfirmed' | 'pending' | 'cancelled'

export async function purchasePlan(session: Session, plan: BillingPlan): Promise<PurchaseOutcome> {
  // Fails before any charge when the server could not record it.
  await session.sync.synchronize()
  const result = await session.services.billing.purchase(plan)
  if (result.status !== 'purchased') return result.status

  try {
    const { receipt } = result
    const { proActive } = await callServer(session, 'recordEntitlement', { receipt })
    return proActive ? 'purchased' : 'unconfirmed'
  } catch (error) {
    if (hasErrorCode(error, 'offline', 'timeout', 'unavailable')) return 'unconfirmed'
    throw error
  }
}

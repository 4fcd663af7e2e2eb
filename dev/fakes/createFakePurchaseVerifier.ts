import type { Clock } from '@domain/calendar'
import { AppError } from '@domain/errors'
import type { PurchaseVerifier } from '@functions/services/ServerServices'
import type { FakePurchase, PurchaseLedger } from './createPurchaseLedger'

const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 }

/** Returns the end of the billing period that holds `timestamp`. */
function getPeriodEnd(purchase: FakePurchase, timestamp: Date): Date {
  const periodEnd = new Date(purchase.purchasedAt)
  do {
    periodEnd.setUTCMonth(periodEnd.getUTCMonth() + MONTHS_PER_PERIOD[purchase.plan])
  } while (periodEnd <= timestamp)
  return periodEnd
}

/** Accepts only receipts in `ledger`. A subscription renews until it is cancelled or ended. */
export function createFakePurchaseVerifier({
  clock,
  ledger,
}: {
  clock: Clock
  ledger: PurchaseLedger
}): PurchaseVerifier {
  return {
    async verify(receipt) {
      const purchase = await ledger.findPurchase(receipt)
      if (!purchase) throw new AppError('purchase-invalid', 'The receipt is not in the ledger')
      const { cancelledAt, expiredAt, isRefunded } = purchase
      const now = clock.now()
      const expiresAt = expiredAt
        ? new Date(expiredAt)
        : getPeriodEnd(purchase, cancelledAt ? new Date(cancelledAt) : now)
      return {
        purchaseId: purchase.id,
        replacedPurchaseId: null,
        plan: purchase.plan,
        isActive: !isRefunded && now < expiresAt,
        expiresAt: expiresAt.toISOString(),
        willRenew: !cancelledAt && !expiredAt && !isRefunded,
      }
    },
  }
}

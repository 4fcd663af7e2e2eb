import type { KeyValueStorage } from '@/services'
import type { Receipt } from '@domain/api'
import type { BillingPlan } from '@domain/records'
import { createMemoryKeyValueStorage } from './createMemoryKeyValueStorage'

export interface FakePurchase {
  id: string
  plan: BillingPlan
  purchasedAt: string
  /** Renewal stops, and the paid period runs to its end. */
  cancelledAt: string | null
  /** Access ends at this time, as after a failed renewal. */
  expiredAt: string | null
  isRefunded: boolean
}

/** The simulated store's server, which the fake billing writes and the fake verifier reads. */
export interface PurchaseLedger {
  findPurchase(receipt: Receipt): Promise<FakePurchase | null>
  savePurchase(purchase: FakePurchase): Promise<Receipt>
  findUserReceipt(userId: string): Promise<Receipt | null>
  saveUserReceipt(userId: string, receipt: Receipt): Promise<void>
}

export function createPurchaseLedger(
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'> = createMemoryKeyValueStorage(),
): PurchaseLedger {
  async function readValue<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await storage.getItem(key)) ?? 'null')
  }

  return {
    findPurchase: (receipt) => readValue(`receipt:${receipt.store}:${receipt.token}`),
    async savePurchase(purchase) {
      const receipt: Receipt = { store: 'appStore', token: `fake-receipt-${purchase.id}` }
      await storage.setItem(`receipt:${receipt.store}:${receipt.token}`, JSON.stringify(purchase))
      return receipt
    },
    findUserReceipt: (userId) => readValue(`user:${userId}`),
    saveUserReceipt: (userId, receipt) =>
      storage.setItem(`user:${userId}`, JSON.stringify(receipt)),
  }
}

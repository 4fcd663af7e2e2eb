import type { Billing, KeyValueStorage, Offer } from '@/services'
import type { Receipt } from '@domain/api'
import type { Clock } from '@domain/calendar'
import { AppError } from '@domain/errors'
import type { BillingPlan } from '@domain/records'
import { createMemoryKeyValueStorage } from './createMemoryKeyValueStorage'
import type { FakePurchase, PurchaseLedger } from './createPurchaseLedger'

export const BILLING_MODES = ['normal', 'slow', 'cancel', 'pending', 'failure'] as const

export type BillingMode = (typeof BILLING_MODES)[number]

export const FAKE_OFFERS: Offer[] = [
  { plan: 'yearly', displayPrice: '$39.99', price: 39.99, currencyCode: 'USD' },
  { plan: 'monthly', displayPrice: '$6.99', price: 6.99, currencyCode: 'USD' },
]

const SLOW_RESPONSE_MS = 4000
const RECEIPT_KEY = 'receipt'

/** What can happen to a subscription outside the app. `approve` completes a pending purchase. */
export type StoreEvent = 'approve' | 'cancel' | 'expire' | 'refund'

export interface FakeBilling extends Billing {
  setMode(mode: BillingMode): void
  simulateStoreEvent(event: StoreEvent): Promise<void>
}

interface FakeBillingOptions {
  clock: Clock
  getUserId(): Promise<string | null>
  /** Shared by every device and by the fake verifier. */
  ledger: PurchaseLedger
  /** The device's store account. Passing the same one again simulates a reinstall. */
  storeAccount?: KeyValueStorage
}

export function createFakeBilling({
  clock,
  getUserId,
  ledger,
  storeAccount = createMemoryKeyValueStorage(),
}: FakeBillingOptions): FakeBilling {
  let mode: BillingMode = 'normal'
  let pendingPlan: BillingPlan | null = null

  async function simulateRequest(): Promise<void> {
    if (mode === 'failure') throw new AppError('purchase-failed', 'Simulated store failure')
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS))
  }

  async function readAccountReceipt(): Promise<Receipt | null> {
    return JSON.parse((await storeAccount.getItem(RECEIPT_KEY)) ?? 'null')
  }

  async function completePurchase(plan: BillingPlan): Promise<Receipt> {
    const receipt = await ledger.savePurchase({
      id: Math.random().toString(36).slice(2),
      plan,
      purchasedAt: clock.now().toISOString(),
      cancelledAt: null,
      expiredAt: null,
      isRefunded: false,
    })
    await storeAccount.setItem(RECEIPT_KEY, JSON.stringify(receipt))
    const userId = await getUserId()
    if (userId) await ledger.saveUserReceipt(userId, receipt)
    return receipt
  }

  async function updatePurchase(changes: Partial<FakePurchase>): Promise<void> {
    const receipt = await readAccountReceipt()
    const purchase = receipt && (await ledger.findPurchase(receipt))
    if (!purchase) throw new Error('The store account has no purchase')
    await ledger.savePurchase({ ...purchase, ...changes })
  }

  async function approvePendingPurchase(): Promise<void> {
    if (!pendingPlan) throw new Error('The store account has no pending purchase')
    await completePurchase(pendingPlan)
    pendingPlan = null
  }

  return {
    async getOffers() {
      await simulateRequest()
      return FAKE_OFFERS
    },

    async purchase(plan) {
      await simulateRequest()
      if (mode === 'cancel') return { status: 'cancelled' }
      if (mode === 'pending') {
        pendingPlan = plan
        return { status: 'pending' }
      }
      return { status: 'purchased', receipt: await completePurchase(plan) }
    },

    async restore() {
      await simulateRequest()
      const userId = await getUserId()
      return (await readAccountReceipt()) ?? (userId ? ledger.findUserReceipt(userId) : null)
    },

    status: readAccountReceipt,

    setMode(nextMode) {
      mode = nextMode
    },

    simulateStoreEvent(event) {
      switch (event) {
        case 'approve':
          return approvePendingPurchase()
        case 'cancel':
          return updatePurchase({ cancelledAt: clock.now().toISOString() })
        case 'expire':
          return updatePurchase({ expiredAt: clock.now().toISOString() })
        case 'refund':
          return updatePurchase({ isRefunded: true })
      }
    },
  }
}

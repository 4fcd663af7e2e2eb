import type { Receipt } from '@domain/api'
import type { BillingPlan } from '@domain/records'

export interface Offer {
  plan: BillingPlan
  /** The billed amount, as the store formats it. */
  displayPrice: string
  price: number
  currencyCode: string
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' } | { status: 'cancelled' }

/** The stores' own billing. A receipt grants nothing until `recordEntitlement` verifies it. */
export interface Billing {
  getOffers(): Promise<Offer[]>
  purchase(plan: BillingPlan): Promise<PurchaseResult>
  /** Asks the store for the user's purchases, which may prompt for the store account. */
  restore(): Promise<Receipt | null>
  /** Returns the current subscription's receipt without any prompt. */
  status(): Promise<Receipt | null>
}

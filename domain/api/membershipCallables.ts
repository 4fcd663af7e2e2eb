import { z } from 'zod'
import type { BillingPlan } from '../records'

/** The subscription products, which have the same ids in both stores. */
export const PRODUCT_IDS: Record<BillingPlan, string> = {
  yearly: 'heartwood.yearly',
  monthly: 'heartwood.monthly',
}

export function findBillingPlan(productId: string | undefined): BillingPlan | null {
  const plans = Object.keys(PRODUCT_IDS) as BillingPlan[]
  return plans.find((plan) => PRODUCT_IDS[plan] === productId) ?? null
}

/** The only address to which the server relays Apple's sign-in response. */
export const APPLE_RETURN_URL = 'heartwood://auth/apple'

export const receiptSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  /** The App Store's signed transaction, or Play's purchase token. */
  token: z.string().min(1).max(32_768),
})

export type Receipt = z.infer<typeof receiptSchema>

export const recordEntitlementSchema = z.object({
  /** Null asks the store again about the purchase that the account already holds. */
  receipt: receiptSchema.nullable(),
  /** True when the user did not ask: a receipt that is invalid or held elsewhere is ignored. */
  isAutomatic: z.boolean().nullish(),
})

export const deleteAccountSchema = z.object({
  /** A fresh code from Sign in with Apple, which the server uses to revoke the token. */
  appleAuthorizationCode: z.string().max(4096).nullish(),
})

export interface MembershipCallables {
  recordEntitlement: {
    request: z.infer<typeof recordEntitlementSchema>
    response: { proActive: boolean }
  }
  deleteAccount: { request: z.infer<typeof deleteAccountSchema>; response: null }
}

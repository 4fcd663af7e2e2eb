import { z } from 'zod'

export const receiptSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  /** The App Store's signed transaction, or Play's purchase token. */
  token: z.string().min(1).max(32_768),
})

export type Receipt = z.infer<typeof receiptSchema>

export const recordEntitlementSchema = z.object({
  /** Null asks the store again about the purchase that the account already holds. */
  receipt: receiptSchema.nullable(),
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

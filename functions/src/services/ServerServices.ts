import type { Receipt } from '@domain/api'
import type { Clock } from '@domain/calendar'
import type { BillingPlan, User } from '@domain/records'
import type { ContentGenerator } from '../model/ContentGenerator'
import type { DocumentStore } from '../store'

export interface AuthDirectory {
  /** Returns null when the auth user does not exist. */
  getAuthProvider(userId: string): Promise<User['authProvider'] | null>
  /** Does nothing when the auth user does not exist. */
  deleteUser(userId: string): Promise<void>
}

export interface VerifiedPurchase {
  /** Stays the same across renewals. */
  purchaseId: string
  /** The purchase that this one replaced in an upgrade or downgrade. */
  replacedPurchaseId: string | null
  plan: BillingPlan
  isActive: boolean
  expiresAt: string
  willRenew: boolean
}

export interface PurchaseVerifier {
  /** Asks the store for the purchase's current state. Rejects with `purchase-invalid`. */
  verify(receipt: Receipt): Promise<VerifiedPurchase>
}

export interface AppleTokens {
  revoke(authorizationCode: string): Promise<void>
}

/** Everything outside the process. An entry point builds it once. */
export interface ServerServices {
  appleTokens: AppleTokens
  authDirectory: AuthDirectory
  clock: Clock
  contentGenerator: ContentGenerator
  /** The most model requests that one plan generation has in flight. */
  modelConcurrency: number
  purchaseVerifier: PurchaseVerifier
  store: DocumentStore
}

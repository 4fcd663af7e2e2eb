import { z } from 'zod'
import { findBillingPlan } from '@domain/api'
import type { Clock } from '@domain/calendar'
import { AppError } from '@domain/errors'
import type { PurchaseVerifier } from '../../services/ServerServices'

export interface PlayStoreVerifierOptions {
  acceptsTestPurchases: boolean
  /** The origin of the Google Play Developer API. */
  apiUrl: string
  clock: Clock
  getAccessToken(): Promise<string>
  packageName: string
}

const REQUEST_TIMEOUT_MS = 15_000

/** Play's responses to a token that is malformed, another app's, unknown or long expired. */
const INVALID_TOKEN_STATUSES = [400, 404, 410]

/** A cancelled subscription runs until `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]

/** Excludes `/` and a leading `.`, so that a token cannot change the request's path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
})

export function createPlayStoreVerifier(options: PlayStoreVerifierOptions): PurchaseVerifier {
  const purchasesUrl = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetch(`${purchasesUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await options.getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    })
  }

  async function getSubscription(token: string): Promise<z.infer<typeof subscriptionSchema>> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new AppError('purchase-invalid', 'The purchase token is malformed')
    }
    const response = await sendRequest('GET', `subscriptionsv2/tokens/${token}`)
    const message = `subscriptionsv2.get responded with status ${response.status}`
    if (INVALID_TOKEN_STATUSES.includes(response.status)) {
      throw new AppError('purchase-invalid', message)
    }
    if (!response.ok) throw new Error(message)
    return subscriptionSchema.parse(await response.json())
  }

  /** Play refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePurchase(productId: string, token: string): Promise<void> {
    const path = `subscriptions/${productId}/tokens/${token}:acknowledge`
    const { ok, status } = await sendRequest('POST', path)
    if (!ok) throw new Error(`subscriptions.acknowledge responded with status ${status}`)
  }

  return {
    async verify({ token }) {
      const subscription = await getSubscription(token)
      if (subscription.testPurchase && !options.acceptsTestPurchases) {
        throw new AppError('purchase-invalid', 'Test purchases are not accepted')
      }
      const [lineItem] = subscription.lineItems
      const plan = findBillingPlan(lineItem?.productId)
      if (!lineItem || !plan) {
        throw new AppError('purchase-invalid', 'productId is not in PRODUCT_IDS')
      }

      const expiresAt = new Date(lineItem.expiryTime ?? 0)
      const isActive =
        ENTITLED_STATES.includes(subscription.subscriptionState) && options.clock.now() < expiresAt
      if (isActive && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        await acknowledgePurchase(lineItem.productId, token)
      }
      return {
        purchaseId: token,
        replacedPurchaseId: subscription.linkedPurchaseToken ?? null,
        plan,
        isActive,
        expiresAt: expiresAt.toISOString(),
        willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      }
    },
  }
}

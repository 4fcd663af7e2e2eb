import {
  APIException,
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library'
import { findBillingPlan } from '@domain/api'
import type { Clock } from '@domain/calendar'
import { AppError } from '@domain/errors'
import type { PurchaseVerifier, VerifiedPurchase } from '../../services/ServerServices'

export interface AppStoreVerifierOptions {
  acceptsTestPurchases: boolean
  appAppleId: number
  bundleId: string
  clock: Clock
  createClient(environment: Environment): AppStoreServerAPIClient
  rootCertificate: Buffer
}

function isOtherEnvironmentError(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status === VerificationStatus.INVALID_ENVIRONMENT
  )
}

function toVerificationError(error: unknown): unknown {
  if (error instanceof VerificationException) {
    return new AppError('purchase-invalid', `Verification failed with status ${error.status}`)
  }
  if (error instanceof APIException && error.httpStatusCode === 404) {
    return new AppError('purchase-invalid', 'The App Store does not know the transaction')
  }
  return error
}

export function createAppStoreVerifier(options: AppStoreVerifierOptions): PurchaseVerifier {
  const { appAppleId, bundleId, clock, rootCertificate } = options

  async function readSubscription(
    verifier: SignedDataVerifier,
    purchaseId: string,
    { signedRenewalInfo = '', signedTransactionInfo = '', status }: LastTransactionsItem,
  ): Promise<VerifiedPurchase> {
    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo)
    const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
    const plan = findBillingPlan(transaction.productId)
    if (!plan) throw new AppError('purchase-invalid', 'productId is not in PRODUCT_IDS')

    const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD
    const expiryMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate
    const expiresAt = new Date(expiryMs ?? 0)
    const isEntitled = status === Status.ACTIVE || isInGracePeriod
    return {
      purchaseId,
      replacedPurchaseId: null,
      plan,
      isActive: isEntitled && transaction.revocationDate === undefined && clock.now() < expiresAt,
      expiresAt: expiresAt.toISOString(),
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    }
  }

  async function verifyIn(environment: Environment, token: string): Promise<VerifiedPurchase> {
    // Without online checks, certificates are judged at the signing date, so a stored receipt stays
    // readable. It only identifies the subscription: the state comes from the API.
    const verifier = new SignedDataVerifier(
      [rootCertificate],
      false,
      environment,
      bundleId,
      appAppleId,
    )
    const { originalTransactionId: purchaseId } = await verifier.verifyAndDecodeTransaction(token)
    if (!purchaseId) throw new AppError('purchase-invalid', 'originalTransactionId is missing')

    const { data = [] } = await options
      .createClient(environment)
      .getAllSubscriptionStatuses(purchaseId)
    const subscription = data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === purchaseId)
    if (!subscription) throw new AppError('purchase-invalid', 'The purchase is not a subscription')
    return readSubscription(verifier, purchaseId, subscription)
  }

  return {
    verify: ({ token }) =>
      verifyIn(Environment.PRODUCTION, token)
        .catch((error: unknown) => {
          if (!options.acceptsTestPurchases || !isOtherEnvironmentError(error)) throw error
          return verifyIn(Environment.SANDBOX, token)
        })
        .catch((error: unknown) => {
          throw toVerificationError(error)
        }),
  }
}

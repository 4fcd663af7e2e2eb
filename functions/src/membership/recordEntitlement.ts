import { type Receipt, recordEntitlementSchema } from '@domain/api'
import { AppError, hasErrorCode } from '@domain/errors'
import { getUser } from '@domain/records'
import type { Handler, HandlerContext } from '../callables/Handler'
import { commitRecords, readRecords } from '../store'
import { claimPurchase } from './claimPurchase'
import { NO_ENTITLEMENT, toEntitlement, updateUser } from './entitlement'
import { findHeldPurchase } from './purchaseDocuments'

/** Returns whether `receipt` now gives the caller access. An inactive one displaces nothing. */
async function redeemReceipt(
  context: HandlerContext,
  receipt: Receipt,
  isAutomatic: boolean,
): Promise<boolean> {
  try {
    const purchase = await context.purchaseVerifier.verify(receipt)
    if (!purchase.isActive) return false
    await claimPurchase(context, { receipt, purchase, allowsTransfer: !isAutomatic })
    return true
  } catch (error) {
    if (isAutomatic && hasErrorCode(error, 'purchase-invalid', 'purchase-in-use')) return false
    throw error
  }
}

/** Stores the current state of the account's purchase. A store outage changes nothing. */
async function refreshHeldPurchase({
  purchaseVerifier,
  store,
  userId,
}: HandlerContext): Promise<void> {
  const heldPurchase = await findHeldPurchase(store, userId)
  if (!heldPurchase) return
  const entitlement = await purchaseVerifier
    .verify(heldPurchase.receipt)
    .then(toEntitlement, (error: unknown) => {
      if (hasErrorCode(error, 'purchase-invalid')) return NO_ENTITLEMENT
      throw error
    })

  await commitRecords(store, userId, async (records, transaction) => {
    // The purchase may have moved to another account during verification.
    const currentPurchase = await findHeldPurchase(transaction, userId)
    if (currentPurchase?.ownershipPath !== heldPurchase.ownershipPath) return
    await updateUser(records, entitlement)
  })
}

async function storeAuthProvider({ authDirectory, store, userId }: HandlerContext): Promise<void> {
  const authProvider = await authDirectory.getAuthProvider(userId)
  if (!authProvider) throw new AppError('account-deleted', 'The auth user does not exist')
  await commitRecords(store, userId, (records) => updateUser(records, { authProvider }))
}

/** The only writer of paid access. The app also calls it after linking a sign-in provider. */
export const recordEntitlement: Handler<'recordEntitlement'> = {
  schema: recordEntitlementSchema,
  timeoutSeconds: 60,

  async handle(context, { receipt, isAutomatic }) {
    await storeAuthProvider(context)
    const isRedeemed = receipt && (await redeemReceipt(context, receipt, isAutomatic ?? false))
    if (!isRedeemed) await refreshHeldPurchase(context)
    const { proActive } = await getUser(readRecords(context.store, context.userId))
    return { proActive }
  },
}

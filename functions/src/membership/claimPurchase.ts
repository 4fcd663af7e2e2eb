import type { Receipt } from '@domain/api'
import { AppError } from '@domain/errors'
import type { HandlerContext } from '../callables/Handler'
import type { VerifiedPurchase } from '../services/ServerServices'
import { commitRecords, type DocumentTransaction } from '../store'
import { NO_ENTITLEMENT, toEntitlement, updateUser } from './entitlement'
import {
  deleteHeldPurchase,
  findOwnerId,
  getOwnershipPath,
  saveHeldPurchase,
} from './purchaseDocuments'

interface PurchaseClaim {
  receipt: Receipt
  purchase: VerifiedPurchase
  /** Whether the purchase may be taken from a guest account. */
  allowsTransfer: boolean
}

/** Joins `transaction`, so that two accounts never have access from one purchase. */
function revokeEntitlement(
  { store }: HandlerContext,
  transaction: DocumentTransaction,
  ownerId: string,
): Promise<void> {
  const joinedStore: typeof store = { ...store, runTransaction: (work) => work(transaction) }
  return commitRecords(joinedStore, ownerId, async (records) => {
    await deleteHeldPurchase(transaction, ownerId)
    await updateUser(records, NO_ENTITLEMENT)
  })
}

/** Asks Auth, because the stored `authProvider` lags behind a link. */
async function isLinkedAccount(context: HandlerContext, userId: string): Promise<boolean> {
  const authProvider = await context.authDirectory.getAuthProvider(userId)
  return authProvider !== null && authProvider !== 'anonymous'
}

/** Makes an active purchase the caller's one purchase. Rejects with `purchase-in-use`. */
export function claimPurchase(
  context: HandlerContext,
  { receipt, purchase, allowsTransfer }: PurchaseClaim,
): Promise<void> {
  const { store, userId } = context
  const { purchaseId, replacedPurchaseId } = purchase
  const ownershipPath = getOwnershipPath(receipt.store, purchaseId)

  return commitRecords(store, userId, async (records, transaction) => {
    const ownerId = await findOwnerId(transaction, ownershipPath)
    if (ownerId !== null && ownerId !== userId) {
      if (!allowsTransfer || (await isLinkedAccount(context, ownerId))) {
        throw new AppError('purchase-in-use', 'Another account holds the purchase')
      }
      await revokeEntitlement(context, transaction, ownerId)
    }

    if (replacedPurchaseId !== null) {
      const replacedPath = getOwnershipPath(receipt.store, replacedPurchaseId)
      const replacedOwnerId = await findOwnerId(transaction, replacedPath)
      if (replacedOwnerId !== null && replacedOwnerId !== userId) {
        await revokeEntitlement(context, transaction, replacedOwnerId)
      }
    }

    await deleteHeldPurchase(transaction, userId)
    saveHeldPurchase(transaction, userId, { receipt, ownershipPath })
    await updateUser(records, toEntitlement(purchase))
  })
}

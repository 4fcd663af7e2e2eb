import { createHash } from 'node:crypto'
import type { Receipt } from '@domain/api'
import { type DocumentTransaction, getPrivatePath } from '../store'

/** Names the one account that holds a purchase. */
export interface OwnershipDocument {
  userId: string
}

/** The one purchase that an account holds. It is written and deleted with its ownership document. */
export interface HeldPurchaseDocument {
  receipt: Receipt
  ownershipPath: string
}

type Reader = Pick<DocumentTransaction, 'getAll'>

/** `purchaseId` is hashed, because a Play purchase token can exceed the limits of a document id. */
export function getOwnershipPath(store: Receipt['store'], purchaseId: string): string {
  return `purchases/${createHash('sha256').update(`${store}:${purchaseId}`).digest('hex')}`
}

const getHeldPurchasePath = (userId: string): string => getPrivatePath(userId, 'purchase')

export async function findOwnerId(reader: Reader, ownershipPath: string): Promise<string | null> {
  const [document] = await reader.getAll([ownershipPath])
  return (document as OwnershipDocument | undefined)?.userId ?? null
}

export async function findHeldPurchase(
  reader: Reader,
  userId: string,
): Promise<HeldPurchaseDocument | null> {
  const [document] = await reader.getAll([getHeldPurchasePath(userId)])
  return (document as HeldPurchaseDocument | undefined) ?? null
}

export function saveHeldPurchase(
  transaction: DocumentTransaction,
  userId: string,
  heldPurchase: HeldPurchaseDocument,
): void {
  transaction.set(heldPurchase.ownershipPath, { userId } satisfies OwnershipDocument)
  transaction.set(getHeldPurchasePath(userId), heldPurchase)
}

export async function deleteHeldPurchase(
  transaction: DocumentTransaction,
  userId: string,
): Promise<void> {
  const heldPurchase = await findHeldPurchase(transaction, userId)
  if (!heldPurchase) return
  transaction.delete(heldPurchase.ownershipPath)
  transaction.delete(getHeldPurchasePath(userId))
}

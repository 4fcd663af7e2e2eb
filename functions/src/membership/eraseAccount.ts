import type { ServerServices } from '../services/ServerServices'
import { type AccountDocument, getAccountPath } from '../store'
import { deleteHeldPurchase } from './purchaseDocuments'

/**
 * Removes everything of `userId`. Each step is idempotent, so a later call resumes an interrupted
 * one. `deletedAt` blocks every write meanwhile, and goes only after the auth user has gone.
 */
export async function eraseAccount(
  { authDirectory, clock, store }: Pick<ServerServices, 'authDirectory' | 'clock' | 'store'>,
  userId: string,
): Promise<void> {
  const accountPath = getAccountPath(userId)
  await store.runTransaction(async (transaction) => {
    await deleteHeldPurchase(transaction, userId)
    const account: AccountDocument = { revision: 0, deletedAt: clock.now().toISOString() }
    transaction.set(accountPath, account)
  })
  await store.deleteDescendants(accountPath)
  await authDirectory.deleteUser(userId)
  await store.runTransaction(async (transaction) => transaction.delete(accountPath))
}

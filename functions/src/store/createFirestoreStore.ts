import { type Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore'
import { AppError } from '@domain/errors'
import type { DocumentStore } from './DocumentStore'

function isContentionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED
}

export function createFirestoreStore(firestore: Firestore): DocumentStore {
  async function getAll(reader: Firestore | Transaction, paths: string[]): Promise<unknown[]> {
    if (paths.length === 0) return []
    const snapshots = await reader.getAll(...paths.map((path) => firestore.doc(path)))
    return snapshots.map((snapshot) => snapshot.data())
  }

  return {
    getAll: (paths) => getAll(firestore, paths),

    async runTransaction(work) {
      try {
        return await firestore.runTransaction((transaction) =>
          work({
            getAll: (paths) => getAll(transaction, paths),
            set: (path, data) => transaction.set(firestore.doc(path), data),
            delete: (path) => transaction.delete(firestore.doc(path)),
          }),
        )
      } catch (error) {
        if (isContentionError(error)) throw new AppError('unavailable', 'Transaction aborted')
        throw error
      }
    },

    async deleteDescendants(path) {
      for (const collection of await firestore.doc(path).listCollections()) {
        await firestore.recursiveDelete(collection)
      }
    },
  }
}

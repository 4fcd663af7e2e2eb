import { AppError } from '@domain/errors'
import type { RecordSet, StoredRecord } from '@domain/records'
import {
  type AccountDocument,
  getAccountPath,
  getRecordPath,
  type RecordDocument,
} from './documents'
import type { DocumentStore, DocumentTransaction } from './DocumentStore'
import { readRecords } from './readRecords'

/** Stamps `revision` on the account and on each record. */
export function writeRevision(
  transaction: DocumentTransaction,
  userId: string,
  revision: number,
  records: StoredRecord[],
): void {
  transaction.set(getAccountPath(userId), { revision, deletedAt: null } satisfies AccountDocument)
  for (const record of records) {
    transaction.set(getRecordPath(userId, record.id), { revision, record } satisfies RecordDocument)
  }
}

/**
 * The one way in which an existing account's data changes. It runs `work` in a transaction and
 * stores what it wrote to `records` under the next revision. `work` may run more than once, and
 * may mix reads and writes on `transaction`: its writes are held back until it returns.
 */
export function commitRecords<Result>(
  store: DocumentStore,
  userId: string,
  work: (records: RecordSet, transaction: DocumentTransaction) => Promise<Result>,
): Promise<Result> {
  return store.runTransaction(async (transaction) => {
    const [document] = await transaction.getAll([getAccountPath(userId)])
    const account = document as AccountDocument | undefined
    if (!account || account.deletedAt) {
      throw new AppError('account-deleted', 'The account does not exist or is being deleted')
    }

    const records = readRecords(transaction, userId)
    const deferredWrites: (() => void)[] = []
    const result = await work(records, {
      getAll: (paths) => transaction.getAll(paths),
      set: (path, data) => deferredWrites.push(() => transaction.set(path, data)),
      delete: (path) => deferredWrites.push(() => transaction.delete(path)),
    })

    for (const write of deferredWrites) write()
    const changes = records.getChanges()
    if (changes.length > 0) writeRevision(transaction, userId, account.revision + 1, changes)
    return result
  })
}

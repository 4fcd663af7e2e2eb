import type { Firestore } from 'firebase-admin/firestore'
import { getAccountPath, getPrivatePath } from '@functions/store'
import { buildHistory, type HistoryOptions } from '../seeds/buildHistory'

const WRITES_PER_BATCH = 500

/** Builds a history in memory and copies it to Firestore, which is far faster than running there. */
export async function writeSeed(firestore: Firestore, options: HistoryOptions): Promise<void> {
  const { store } = await buildHistory(options)
  // No device can replay a seed's commands, so their outcomes are left out.
  const outcomePrefix = getPrivatePath(options.userId, 'command:')
  const documents = store
    .listDocuments(getAccountPath(options.userId))
    .filter(([path]) => !path.startsWith(outcomePrefix))

  for (let start = 0; start < documents.length; start += WRITES_PER_BATCH) {
    const batch = firestore.batch()
    for (const [path, data] of documents.slice(start, start + WRITES_PER_BATCH)) {
      batch.create(firestore.doc(path), data as object)
    }
    await batch.commit()
  }
}

import { createHash } from 'node:crypto'
import type { DocumentReference, Firestore } from 'firebase-admin/firestore'
import type { KeyValueStorage } from '@/services'

export type LedgerStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>

/** Keys are hashed, so that no uid remains in the emulator after its account is deleted. */
export function createLedgerStorage(firestore: Firestore): LedgerStorage {
  function getDocument(key: string): DocumentReference {
    return firestore.doc(`devLedger/${createHash('sha256').update(key).digest('hex')}`)
  }

  return {
    getItem: async (key) => (await getDocument(key).get()).data()?.value ?? null,
    setItem: async (key, value) => void (await getDocument(key).set({ value })),
  }
}

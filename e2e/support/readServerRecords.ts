import { deleteApp, initializeApp } from 'firebase/app'
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
  query,
  where,
} from 'firebase/firestore/lite'
import { LOOPBACK_HOST, ports, PROJECT_ID } from '@dev/ports'
import type { RecordOfType, RecordType } from '@domain/records'

/** Reads a user's records of one type from the Firestore emulator, as that user. */
export async function readServerRecords<Type extends RecordType>(
  userId: string,
  type: Type,
): Promise<RecordOfType<Type>[]> {
  const app = initializeApp({ projectId: PROJECT_ID }, crypto.randomUUID())
  const firestore = getFirestore(app)
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, {
    mockUserToken: { sub: userId },
  })
  try {
    const records = collection(firestore, 'users', userId, 'records')
    const snapshot = await getDocs(query(records, where('record.type', '==', type)))
    return snapshot.docs.map((document) => document.data().record)
  } finally {
    await deleteApp(app)
  }
}

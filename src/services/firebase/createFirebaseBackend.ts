import {
  collection,
  type CollectionReference,
  doc,
  documentId,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore/lite'
import type { Backend, RevisedRecord } from '../Backend'
import { callFunction } from './callFunction'
import type { FirebaseConnection } from './createFirebaseConnection'
import { runFirebaseRequest } from './toAppError'
import { withTimeout } from './withTimeout'

const REQUEST_TIMEOUT_MS = 60_000
const DELETION_TIMEOUT_MS = 540_000

/** Firestore's limit for the values of an `in` filter. */
const MAX_IDS_PER_QUERY = 30

function getRecordCollection(firestore: Firestore, userId: string): CollectionReference {
  return collection(firestore, 'users', userId, 'records')
}

export function createFirebaseBackend(connection: FirebaseConnection): Backend {
  function readFirestore<Result>(read: (firestore: Firestore) => Promise<Result>): Promise<Result> {
    return runFirebaseRequest(async () => {
      const { firestore } = await connection.getSignedInClients()
      return withTimeout(read(firestore), REQUEST_TIMEOUT_MS)
    })
  }

  function queryRecords(userId: string, constraints: QueryConstraint[]): Promise<RevisedRecord[]> {
    return readFirestore(async (firestore) => {
      const snapshot = await getDocs(query(getRecordCollection(firestore, userId), ...constraints))
      return snapshot.docs.map((document) => document.data() as RevisedRecord)
    })
  }

  return {
    call(name, request) {
      const timeoutMs = name === 'deleteAccount' ? DELETION_TIMEOUT_MS : REQUEST_TIMEOUT_MS
      return callFunction(connection, name, request, timeoutMs)
    },

    getRevision: (userId) =>
      readFirestore(async (firestore) => {
        const account = (await getDoc(doc(firestore, 'users', userId))).data()
        return account && !account.deletedAt ? account.revision : null
      }),

    listRecords: (userId, cursor, pageSize) =>
      queryRecords(userId, [
        orderBy('revision'),
        orderBy(documentId()),
        ...(cursor ? [startAfter(cursor.revision, cursor.id)] : []),
        limit(pageSize),
      ]),

    async getRecords(userId, ids) {
      const queries: Promise<RevisedRecord[]>[] = []
      for (let index = 0; index < ids.length; index += MAX_IDS_PER_QUERY) {
        const queryIds = ids.slice(index, index + MAX_IDS_PER_QUERY)
        queries.push(queryRecords(userId, [where(documentId(), 'in', queryIds)]))
      }
      return (await Promise.all(queries)).flat().map(({ record }) => record)
    },
  }
}

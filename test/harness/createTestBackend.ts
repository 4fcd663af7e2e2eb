import type { Authentication, Backend, RecordCursor } from '@/services'
import { AppError } from '@domain/errors'
import {
  type AccountDocument,
  getAccountPath,
  getRecordPath,
  type RecordDocument,
} from '@functions/store'
import type { TestServer } from './createTestServer'

function compareCursors(cursor: RecordCursor, otherCursor: RecordCursor) {
  if (cursor.revision !== otherCursor.revision) return cursor.revision - otherCursor.revision
  return Number(cursor.id > otherCursor.id) - Number(cursor.id < otherCursor.id)
}

const getCursor = ({ revision, record }: RecordDocument) => ({ revision, id: record.id })

/** Connects a device to a `TestServer`, counting reads as Firestore does. */
export function createTestBackend(
  server: TestServer,
  authentication: Authentication,
  isConnected: () => boolean,
): Backend {
  let cache: { key: string; documents: RecordDocument[] } | null = null

  /** Sorts again only after a write, so that paging through ten years stays quick. */
  function listSortedDocuments(userId: string) {
    const key = `${userId} ${server.store.operationCounts.writes}`
    if (cache?.key !== key) {
      const documents = server.listRecordDocuments(userId)
      documents.sort((document, other) => compareCursors(getCursor(document), getCursor(other)))
      cache = { key, documents }
    }
    return cache.documents
  }

  function assertConnected() {
    if (!isConnected()) throw new AppError('offline')
  }

  return {
    async call(name, request) {
      assertConnected()
      const data: unknown = JSON.parse(JSON.stringify(request))
      return server.call(await authentication.getUserId(), name, data)
    },

    async getRevision(userId) {
      assertConnected()
      const [document] = await server.store.getAll([getAccountPath(userId)])
      const account = document as AccountDocument | undefined
      return account && !account.deletedAt ? account.revision : null
    },

    async listRecords(userId, cursor, limit) {
      assertConnected()
      const sortedDocuments = listSortedDocuments(userId)
      const start = sortedDocuments.findIndex(
        (document) => !cursor || compareCursors(getCursor(document), cursor) > 0,
      )
      const documents = start === -1 ? [] : sortedDocuments.slice(start, start + limit)
      server.store.operationCounts.reads += Math.max(1, documents.length)
      return documents
    },

    async getRecords(userId, ids) {
      assertConnected()
      const documents = await server.store.getAll(ids.map((id) => getRecordPath(userId, id)))
      return documents.flatMap((document) => (document as RecordDocument | undefined)?.record ?? [])
    },
  }
}

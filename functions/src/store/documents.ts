import type { StoredRecord } from '@domain/records'

export interface AccountDocument {
  /** Increments with every commit that changes a record. */
  revision: number
  deletedAt: string | null
}

export interface RecordDocument {
  /** The account's revision when the record last changed. */
  revision: number
  record: StoredRecord
}

export const getAccountPath = (userId: string): string => `users/${userId}`

export const getRecordPath = (userId: string, recordId: string): string =>
  `users/${userId}/records/${recordId}`

/** Server-only state, such as command outcomes and reservations. No client can read it. */
export const getPrivatePath = (userId: string, documentId: string): string =>
  `users/${userId}/private/${documentId}`

import type { Database } from '@/data'
import type { Backend } from '@/services'
import type { ErrorCode } from '@domain/errors'
import type { RecordType } from '@domain/records'

export interface BatchSizes {
  commandsPerPush: number
  recordsPerPage: number
}

export interface SyncContext {
  userId: string
  database: Database
  backend: Backend
  batchSizes: BatchSizes
  /** Rejects with `unauthenticated` unless the auth session belongs to `userId`. */
  assertSignedIn(): Promise<void>
  onRecordsChanged(types: RecordType[]): void
  onCommandRejected(code: ErrorCode): void
  /** The fraction of a long history that has arrived, or null once it is complete. */
  onHistoryProgress(fraction: number | null): void
}

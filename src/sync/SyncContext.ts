import type { ErrorCode } from '@domain/errors'
import type { RecordType } from '@domain/records'
import type { Database } from '@/data'
import type { Backend } from '@/services'

export interface SyncContext {
  userId: string
  database: Database
  backend: Backend
  onRecordsChanged(types: RecordType[]): void
  onCommandRejected(code: ErrorCode): void
  /** The fraction of a long history that has arrived, or null once it is complete. */
  onHistoryProgress(fraction: number | null): void
}

import type { CallableName, CallableRequest, CallableResponse } from '@domain/api'
import type { StoredRecord } from '@domain/records'

export interface RecordCursor {
  revision: number
  id: string
}

export interface RevisedRecord {
  revision: number
  record: StoredRecord
}

/** The server. Every method rejects with an `AppError`. */
export interface Backend {
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>
  /** Returns the account's latest revision, or null when it does not exist or is being deleted. */
  getRevision(userId: string): Promise<number | null>
  /** Returns the records after `cursor`, ordered by revision and then id. */
  listRecords(userId: string, cursor: RecordCursor | null, limit: number): Promise<RevisedRecord[]>
  /** Returns the stored records among `ids`. */
  getRecords(userId: string, ids: string[]): Promise<StoredRecord[]>
}

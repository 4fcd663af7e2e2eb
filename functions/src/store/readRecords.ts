import { RecordSet } from '@domain/records'
import { getRecordPath, type RecordDocument } from './documents'
import type { DocumentTransaction } from './DocumentStore'

/** Returns a user's records for reading. Only `commitRecords` stores what is written to them. */
export function readRecords(
  reader: Pick<DocumentTransaction, 'getAll'>,
  userId: string,
): RecordSet {
  return new RecordSet(async (ids) => {
    const documents = await reader.getAll(ids.map((id) => getRecordPath(userId, id)))
    return documents.flatMap((document) => (document as RecordDocument | undefined)?.record ?? [])
  })
}

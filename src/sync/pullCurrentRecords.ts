import { addDays, type Moment } from '@domain/calendar'
import { AppError } from '@domain/errors'
import {
  ACCOUNT_RECORD_IDS,
  getDay,
  getManifest,
  RecordSet,
  type StoredRecord,
} from '@domain/records'
import { findDayQuote, findMorningLine, getAgenda, getCurrentDate } from '@domain/today'
import { writeRecords } from '@/data'
import type { SyncContext } from './SyncContext'

/** Copies what Today shows to an empty database, so that it is usable before the history arrives. */
export async function pullCurrentRecords(
  { userId, database, backend }: SyncContext,
  moment: Moment,
): Promise<void> {
  if ((await backend.getRevision(userId)) === null) {
    throw new AppError('account-deleted', 'The account does not exist')
  }

  const fetchedRecords: StoredRecord[] = []
  const records = new RecordSet(async (ids) => {
    const loadedRecords = await backend.getRecords(userId, ids)
    fetchedRecords.push(...loadedRecords)
    return loadedRecords
  })
  await records.preload(ACCOUNT_RECORD_IDS)
  const date = await getCurrentDate(records, moment)
  const [previousDay] = await Promise.all([
    getDay(records, addDays(date, -1)),
    getAgenda(records, date),
    records.preload((await getManifest(records)).practiceIds),
  ])
  await Promise.all([findDayQuote(records, previousDay), findMorningLine(records, previousDay)])

  await database.write((connection) => writeRecords(connection, fetchedRecords, { isDirty: false }))
}

import { writeRecords } from '@/data'
import { addDays, type Moment } from '@domain/calendar'
import { getCheckOffAwardId } from '@domain/commands'
import { AppError } from '@domain/errors'
import { getChecklist } from '@domain/plans'
import {
  ACCOUNT_RECORD_IDS,
  getDay,
  getManifest,
  RecordSet,
  type StoredRecord,
} from '@domain/records'
import { findDayQuote, findMorningLine, getAgenda, getCurrentDate } from '@domain/today'
import type { SyncContext } from './SyncContext'

/** Loads the tasks that the user can reach on `date`, and those that a seal would release. */
async function loadAgenda(records: RecordSet, date: string): Promise<void> {
  const { day, openTasks, earlierTaskIds, nextChapters } = await getAgenda(records, date)
  await records.preload([
    ...day.taskNoteIds,
    ...earlierTaskIds,
    ...nextChapters.flatMap(({ chapter }) => chapter.taskIds),
  ])
  const earlierTasks = await records.findMany('task', earlierTaskIds)
  await records.preload(earlierTasks.map((task) => task.chapterId))
  await Promise.all(openTasks.map((task) => getChecklist(records, task)))
}

/** A check-off can be undone only on a device that holds its award. */
async function loadPractices(records: RecordSet, date: string): Promise<void> {
  const practices = await records.findMany('practice', (await getManifest(records)).practiceIds)
  await records.preload(practices.map((practice) => getCheckOffAwardId(practice, date)))
}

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
    loadAgenda(records, date),
    loadPractices(records, date),
  ])
  await Promise.all([findDayQuote(records, previousDay), findMorningLine(records, previousDay)])

  await database.write((connection) => writeRecords(connection, fetchedRecords, { isDirty: false }))
}

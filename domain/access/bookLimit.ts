import { AppError } from '../errors'
import { getLibrary, getUser, type RecordSet } from '../records'
import { hasPaidAccess } from './paidAccess'

/** Whether another book may become active, by being started or resumed. */
export async function canStartBook(records: RecordSet, now: Date): Promise<boolean> {
  await records.preload(['user', 'library'])
  const { activePlanIds } = await getLibrary(records)
  return activePlanIds.length === 0 || hasPaidAccess(await getUser(records), now)
}

export async function assertCanStartBook(records: RecordSet, now: Date): Promise<void> {
  if (!(await canStartBook(records, now))) {
    throw new AppError('book-limit', 'A second active book requires paid access')
  }
}

import { getFirestore } from 'firebase-admin/firestore'
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler'
import { eraseAccount } from '../eraseAccount'

/** Finishes the deletions that were interrupted and that no device has retried. */
export function createResumeDeletions(
  getServices: () => Parameters<typeof eraseAccount>[0],
): ScheduleFunction {
  const options = { schedule: 'every 24 hours', timeoutSeconds: 1800, maxInstances: 1 }
  return onSchedule(options, async () => {
    const accounts = await getFirestore().collection('users').where('deletedAt', '!=', null).get()
    for (const account of accounts.docs) await eraseAccount(getServices(), account.id)
  })
}

import { Mutex } from 'async-mutex'
import { hasErrorCode } from '@domain/errors'
import type { HandlerContext } from '../callables/Handler'
import { assertHeld, commitWithLedger, type Reservation } from '../reservations'
import type { PlanProgress } from './generateChapters'

const MAX_PROGRESS_STEP_COUNT = 10

/**
 * Returns a function that stores progress on the reserved plan, one write at a time and in steps of
 * a tenth or more. It rejects once the account is deleted or the reservation replaced.
 */
export function createProgressWriter(
  context: HandlerContext,
  reservation: Reservation,
): (progress: PlanProgress) => Promise<void> {
  const mutex = new Mutex()
  let latestProgress: PlanProgress
  let storedCount = -Infinity

  async function storeLatestProgress(): Promise<void> {
    const progress = latestProgress
    const stepSize = progress.chapterCount / MAX_PROGRESS_STEP_COUNT
    if (progress.generatedChapterCount - storedCount < stepSize) return
    storedCount = progress.generatedChapterCount
    try {
      await commitWithLedger(context, async (records, ledger) => {
        assertHeld(ledger, reservation)
        records.put({ ...(await records.get('plan', reservation.recordId)), ...progress })
      })
    } catch (error) {
      // Contention skips one progress step, which is no reason to discard the generated chapters.
      if (!hasErrorCode(error, 'unavailable')) throw error
    }
  }

  return (progress) => {
    latestProgress = progress
    return mutex.runExclusive(storeLatestProgress)
  }
}

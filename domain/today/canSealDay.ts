import { getNextChapterId } from '../plans'
import type { Day, RecordSet } from '../records'
import { getActivePlans, getOpenTaskIds } from './activePlans'

/** A day needs a completed task. With no task left to do at `timestamp`, a check-off is enough. */
export async function canSealDay(records: RecordSet, day: Day, timestamp: Date): Promise<boolean> {
  if (day.completedTaskIds.length > 0) return true
  if (day.checkOffCount === 0) return false

  for (const plan of await getActivePlans(records)) {
    if (new Date(plan.createdAt) > timestamp) continue
    const canOpenChapter = day.chapterIds.length === 0 && getNextChapterId(plan) !== null
    if (canOpenChapter || (await getOpenTaskIds(records, plan, day.date)).length > 0) return false
  }
  return true
}

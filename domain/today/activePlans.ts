import { getNextChapterId, isReleased } from '../plans'
import { type Chapter, getChapterId, getLibrary, type Plan, type RecordSet } from '../records'

export interface PlanChapter {
  plan: Plan
  chapter: Chapter
}

/** Returns the active plans, least recently worked on first. */
export async function getActivePlans(records: RecordSet): Promise<Plan[]> {
  const { activePlanIds } = await getLibrary(records)
  const plans = await records.findMany('plan', activePlanIds)
  const getWorkedTime = (plan: Plan): number => Date.parse(plan.lastWorkedAt ?? '1970-01-01')
  return plans.sort((plan, otherPlan) => getWorkedTime(plan) - getWorkedTime(otherPlan))
}

/** Returns each active plan's available chapter, least recently worked on first. */
export async function getNextChapters(records: RecordSet): Promise<PlanChapter[]> {
  const nextChapters: PlanChapter[] = []
  for (const plan of await getActivePlans(records)) {
    const chapter = await records.find('chapter', getNextChapterId(plan))
    if (chapter) nextChapters.push({ plan, chapter })
  }
  return nextChapters
}

export function findLastOpenedChapter(records: RecordSet, plan: Plan): Promise<Chapter | null> {
  return records.find('chapter', getChapterId(plan.book.id, plan.openedChapterCount))
}

/** Returns a plan's unfinished tasks without those of a chapter scheduled after `date`. */
export async function getOpenTaskIds(
  records: RecordSet,
  plan: Plan,
  date: string,
): Promise<string[]> {
  const chapter = await findLastOpenedChapter(records, plan)
  if (!chapter || isReleased(chapter, date)) return plan.unfinishedTaskIds
  return plan.unfinishedTaskIds.filter((id) => !chapter.taskIds.includes(id))
}

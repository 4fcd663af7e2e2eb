import { addDays } from '../calendar'
import { isReleased } from '../plans'
import { type Day, getDay, getDayId, type Plan, type RecordSet, type Task } from '../records'
import {
  findLastOpenedChapter,
  getActivePlans,
  getNextChapters,
  getOpenTaskIds,
  type PlanChapter,
} from './activePlans'

export interface AgendaSection extends PlanChapter {
  tasks: Task[]
}

export interface Agenda {
  day: Day
  /** The chapters released for the date. Without one, the latest chapter that is unfinished. */
  sections: AgendaSection[]
  /** The unfinished tasks of `sections`, in order. Empty once the day is sealed. */
  openTasks: Task[]
  completedTasks: Task[]
  /** Older unfinished tasks of active books. Empty once the day is sealed. */
  earlierTaskIds: string[]
  /** The chapters that could be opened next, the default first. */
  nextChapters: PlanChapter[]
}

async function getReleasedChapters(records: RecordSet, day: Day): Promise<PlanChapter[]> {
  // A chapter opened after midnight can use the next date's allowance and show at once.
  const nextDay = await getDay(records, addDays(day.date, 1))
  const chapters = await records.findMany('chapter', [...day.chapterIds, ...nextDay.chapterIds])
  const releasedChapters: PlanChapter[] = []
  for (const chapter of chapters.filter((item) => isReleased(item, day.date))) {
    const plan = await records.find('plan', chapter.planId)
    if (plan?.stoppedAt === null) releasedChapters.push({ plan, chapter })
  }
  return releasedChapters
}

async function getCarriedChapters(
  records: RecordSet,
  day: Day,
  activePlans: Plan[],
): Promise<PlanChapter[]> {
  for (const plan of [...activePlans].reverse()) {
    const chapter = await findLastOpenedChapter(records, plan)
    const isCurrent = (id: string): boolean =>
      plan.unfinishedTaskIds.includes(id) || day.completedTaskIds.includes(id)
    if (chapter && isReleased(chapter, day.date) && chapter.taskIds.some(isCurrent)) {
      return [{ plan, chapter }]
    }
  }
  return []
}

/** Returns what there is to do on the effective date `date`. Its cost is independent of history. */
export async function getAgenda(records: RecordSet, date: string): Promise<Agenda> {
  await records.preload(['library', getDayId(date), getDayId(addDays(date, 1))])
  const day = await getDay(records, date)
  const activePlans = await getActivePlans(records)
  const releasedChapters = await getReleasedChapters(records, day)
  const chapters =
    releasedChapters.length > 0
      ? releasedChapters
      : await getCarriedChapters(records, day, activePlans)

  const sections: AgendaSection[] = []
  for (const { plan, chapter } of chapters) {
    sections.push({ plan, chapter, tasks: await records.findMany('task', chapter.taskIds) })
  }
  const sectionTasks = sections.flatMap((section) => section.tasks)

  const earlierTaskIds: string[] = []
  for (const plan of activePlans) {
    const openTaskIds = await getOpenTaskIds(records, plan, date)
    earlierTaskIds.push(...openTaskIds.filter((id) => !sectionTasks.some((task) => task.id === id)))
  }

  return {
    day,
    sections,
    openTasks: day.sealed ? [] : sectionTasks.filter((task) => !task.doneAt && !task.skippedAt),
    completedTasks: await records.findMany('task', day.completedTaskIds),
    earlierTaskIds: day.sealed ? [] : earlierTaskIds,
    nextChapters: await getNextChapters(records),
  }
}

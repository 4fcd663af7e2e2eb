import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import type { Book } from '@domain/books'
import { type ChapterState, getChapterState } from '@domain/plans'
import { type Chapter, getChapterId, getDay, getPlanId, type Plan } from '@domain/records'
import { getQuestionnaire } from './getQuestionnaire'

export interface ChapterSummary {
  chapter: Chapter
  state: ChapterState
  unfinishedTaskIds: string[]
}

export interface PlanOverview {
  /** Null until the records of a new device have arrived. */
  book: Book | null
  /** Null until the server has started the generation. */
  plan: Plan | null
  chapters: ChapterSummary[]
  isDaySealed: boolean
}

export async function listChapters({ records }: LocalReader, plan: Plan): Promise<Chapter[]> {
  const ids = Array.from({ length: plan.chapterCount }, (_, index) =>
    getChapterId(plan.book.id, index + 1),
  )
  return records.findMany('chapter', ids)
}

export async function getPlanOverview(reader: LocalReader, planId: string): Promise<PlanOverview> {
  const { records, date } = reader
  const isDaySealed = (await getDay(records, date)).sealed
  const plan = await records.find('plan', planId)
  if (!plan) {
    const questionnaire = await getQuestionnaire(reader, planId.slice(getPlanId('').length))
    return { book: questionnaire?.book ?? null, plan, chapters: [], isDaySealed }
  }
  const chapters = (await listChapters(reader, plan)).map((chapter) => ({
    chapter,
    state: getChapterState(chapter, plan, date),
    unfinishedTaskIds: chapter.taskIds.filter((id) => plan.unfinishedTaskIds.includes(id)),
  }))
  return { book: plan.book, plan, chapters, isDaySealed }
}

export function planOverviewQuery(session: Session, planId: string): UseQueryOptions<PlanOverview> {
  return queryOptions<PlanOverview>({
    queryKey: ['plans', 'overview', planId],
    queryFn: () => readLocal(session, (reader) => getPlanOverview(reader, planId)),
  })
}

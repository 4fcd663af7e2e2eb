import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getPlanId, parseTaskId } from '@domain/records'
import { getPracticeSummary, type PracticeSummary } from './getPracticeSummary'

export interface PracticeDetail extends PracticeSummary {
  /** Null until the book has synced to this device. */
  source: { bookTitle: string; chapterOrder: number } | null
}

/** Returns null for a practice that is unknown or removed. */
export async function getPracticeDetail(
  reader: LocalReader,
  practiceId: string,
): Promise<PracticeDetail | null> {
  const practice = await reader.records.find('practice', practiceId)
  if (!practice || practice.removedAt) return null
  const task = parseTaskId(practice.sourceTaskId)
  const plan = await reader.records.find('plan', task && getPlanId(task.bookId))
  return {
    ...getPracticeSummary(reader, practice),
    source: task && plan && { bookTitle: plan.book.title, chapterOrder: task.chapterOrder },
  }
}

export function practiceDetailQuery(
  session: Session,
  practiceId: string,
): UseQueryOptions<PracticeDetail | null> {
  return queryOptions<PracticeDetail | null>({
    queryKey: ['practiceDetail', practiceId],
    queryFn: () => readLocal(session, (reader) => getPracticeDetail(reader, practiceId)),
  })
}

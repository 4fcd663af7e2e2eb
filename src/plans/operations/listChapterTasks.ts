import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import type { Task } from '@domain/records'

export async function listChapterTasks(
  { records }: LocalReader,
  chapterId: string | null,
): Promise<Task[]> {
  const chapter = await records.find('chapter', chapterId)
  return records.findMany('task', chapter?.taskIds ?? [])
}

export function chapterTasksQuery(
  session: Session,
  chapterId: string | null,
): UseQueryOptions<Task[]> {
  return queryOptions<Task[]>({
    queryKey: ['plans', 'chapterTasks', chapterId],
    queryFn: () => readLocal(session, (reader) => listChapterTasks(reader, chapterId)),
    enabled: chapterId !== null,
  })
}

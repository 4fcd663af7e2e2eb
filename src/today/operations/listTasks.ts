import { keepPreviousData, queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { readLocal, type Session } from '@/session'
import type { Task } from '@domain/records'

export function tasksQuery(session: Session, taskIds: string[]): UseQueryOptions<Task[]> {
  return queryOptions<Task[]>({
    queryKey: ['tasks', taskIds],
    queryFn: () => readLocal(session, ({ records }) => records.findMany('task', taskIds)),
    placeholderData: keepPreviousData,
    meta: { recordTypes: ['task'] },
  })
}

import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { getProgress, type Progress } from '@domain/records'
import { readLocal, type Session } from '@/session'

export function progressQuery(session: Session): UseQueryOptions<Progress> {
  return queryOptions<Progress>({
    queryKey: ['mentorProgress'],
    queryFn: () => readLocal(session, ({ records }) => getProgress(records)),
  })
}

import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { readLocal, type Session } from '@/session'
import { getProgress, type Progress } from '@domain/records'

export function progressQuery(session: Session): UseQueryOptions<Progress> {
  return queryOptions<Progress>({
    queryKey: ['mentorProgress'],
    queryFn: () => readLocal(session, ({ records }) => getProgress(records)),
  })
}

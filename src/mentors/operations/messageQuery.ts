import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { readLocal, type Session } from '@/session'
import type { MentorMessage } from '@domain/records'

export function messageQuery(
  session: Session,
  id: string | null,
): UseQueryOptions<MentorMessage | null> {
  return queryOptions<MentorMessage | null>({
    queryKey: ['mentorMessage', id],
    queryFn: () => readLocal(session, ({ records }) => records.find('message', id)),
  })
}

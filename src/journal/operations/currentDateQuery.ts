import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { readLocal, type Session } from '@/session'

/** The effective date. It is separate from the lists, which do not refresh as the clock runs. */
export function currentDateQuery(session: Session): UseQueryOptions<string> {
  return queryOptions<string>({
    queryKey: ['currentDate'],
    queryFn: () => readLocal(session, async ({ date }) => date),
  })
}

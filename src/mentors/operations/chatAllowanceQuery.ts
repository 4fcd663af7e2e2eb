import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { readLocal, type Session } from '@/session'
import { type ChatAllowance, getChatAllowance } from '@domain/access'

export function chatAllowanceQuery(session: Session): UseQueryOptions<ChatAllowance> {
  return queryOptions<ChatAllowance>({
    queryKey: ['chatAllowance'],
    queryFn: () => readLocal(session, ({ records, moment }) => getChatAllowance(records, moment)),
  })
}

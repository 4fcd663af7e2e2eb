import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type ChatAllowance, getChatAllowance } from '@domain/access'
import { readLocal, type Session } from '@/session'

export function chatAllowanceQuery(session: Session): UseQueryOptions<ChatAllowance> {
  return queryOptions<ChatAllowance>({
    queryKey: ['chatAllowance'],
    queryFn: () => readLocal(session, ({ records, moment }) => getChatAllowance(records, moment)),
  })
}

import { queryOptions, type UseSuspenseQueryOptions } from '@tanstack/react-query'
import { getUser, type User } from '@domain/records'
import { readLocal } from './readLocal'
import type { Session } from './Session'

export function userQuery(session: Session): UseSuspenseQueryOptions<User> {
  return queryOptions<User>({
    queryKey: ['user'],
    queryFn: () => readLocal(session, ({ records }) => getUser(records)),
  })
}

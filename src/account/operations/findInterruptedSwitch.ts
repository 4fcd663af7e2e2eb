import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import type { Session } from '@/session'

/** Returns the uid that a switch signed in to but did not open, or null when there is none. */
export async function findInterruptedSwitch({ services, userId }: Session): Promise<string | null> {
  const authUserId = await services.authentication.getUserId()
  return authUserId === userId ? null : authUserId
}

export function interruptedSwitchQuery(session: Session): UseQueryOptions<string | null> {
  return queryOptions<string | null>({
    queryKey: ['interruptedSwitch'],
    queryFn: () => findInterruptedSwitch(session),
    // Its caller is outside any screen's error boundary.
    throwOnError: false,
  })
}

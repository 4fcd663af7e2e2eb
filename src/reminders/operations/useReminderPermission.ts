import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import type { ReminderPermission } from '@/services'
import { type Session, useSession } from '@/session'

export function reminderPermissionQuery(session: Session): UseQueryOptions<ReminderPermission> {
  return queryOptions<ReminderPermission>({
    queryKey: ['reminderPermission'],
    queryFn: () => session.services.reminders.getPermission(),
    meta: { recordTypes: [] },
    // Its callers include one outside any screen's error boundary.
    throwOnError: false,
  })
}

/** Reads the permission again on resume, as the user may have changed it in the system settings. */
export function useReminderPermission(): ReminderPermission | undefined {
  const { data: permission, refetch } = useQuery(reminderPermissionQuery(useSession()))

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch()
    })
    return () => subscription.remove()
  }, [refetch])

  return permission
}

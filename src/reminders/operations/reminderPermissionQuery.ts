import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import type { ReminderPermission } from '@/services'
import type { Session } from '@/session'

export function reminderPermissionQuery(session: Session): UseQueryOptions<ReminderPermission> {
  return queryOptions<ReminderPermission>({
    queryKey: ['reminderPermission'],
    queryFn: () => session.services.reminders.getPermission(),
    meta: { recordTypes: [] },
    // Its callers include one outside any screen's error boundary.
    throwOnError: false,
  })
}

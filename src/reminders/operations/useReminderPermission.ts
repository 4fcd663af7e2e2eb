import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import type { ReminderPermission } from '@/services'
import { useSession } from '@/session'
import { reminderPermissionQuery } from './reminderPermissionQuery'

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

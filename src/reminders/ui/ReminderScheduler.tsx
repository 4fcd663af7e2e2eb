import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useServices } from '@/services'
import { useSession } from '@/session'
import { upcomingRemindersQuery } from '../operations/getUpcomingReminders'
import { replaceReminders } from '../operations/replaceReminders'
import { useReminderPermission } from '../operations/useReminderPermission'

/** Keeps the pending notifications equal to the upcoming reminders. */
export function ReminderScheduler(): null {
  const { crashReporter, reminders: service } = useServices()
  const permission = useReminderPermission()
  const { data: reminders, error } = useQuery({
    ...upcomingRemindersQuery(useSession()),
    throwOnError: false,
  })

  useEffect(() => {
    if (error) crashReporter.reportError(error)
  }, [crashReporter, error])

  useEffect(() => {
    if (!reminders || !permission) return
    const controller = new AbortController()
    replaceReminders(service, permission === 'granted' ? reminders : [], controller.signal).catch(
      crashReporter.reportError,
    )
    return () => controller.abort()
  }, [crashReporter, permission, reminders, service])

  return null
}

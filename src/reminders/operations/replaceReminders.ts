import type { Reminders } from '@/services'
import type { Reminder } from './getUpcomingReminders'

/** Replaces the pending notifications. Once `signal` aborts, it adds no more. */
export async function replaceReminders(
  service: Reminders,
  reminders: Reminder[],
  signal: AbortSignal,
): Promise<void> {
  await service.cancel()
  for (const { timeMs, title, body } of reminders) {
    if (signal.aborted) return
    await service.schedule(new Date(timeMs), `${title}\n${body}`)
  }
}

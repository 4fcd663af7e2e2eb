import { dispatch, type Session } from '@/session'
import { getEffectiveDate, getLaterDate } from '@domain/calendar'
import { AppError } from '@domain/errors'
import { parseWidgetTap, type WidgetTap } from '@domain/widget'

async function applyTap(session: Session, tap: WidgetTap): Promise<void> {
  // The device's clock may have been set back since the tap.
  const occurredAt = new Date(Math.min(tap.timestampMs, session.services.clock.now().getTime()))
  // As in the app, a flight west does not move the date back from the one that was shown.
  const date = getLaterDate(getEffectiveDate(occurredAt, tap.timeZone), tap.date)

  try {
    await dispatch(
      session,
      async ({ records }) => {
        const { id: taskId, doneOn } = await records.get('task', tap.taskId)
        if (doneOn !== null && doneOn <= date) return []
        return [{ type: 'completeTask', payload: { taskId, date } }]
      },
      { occurredAt },
    )
  } catch (error) {
    // A refused tap can never succeed. Any other failure leaves the tap in the queue.
    if (!(error instanceof AppError)) throw error
  }
}

/** Turns each queued tap into a command dated at the tap. Repeating it adds nothing. */
export async function applyWidgetTaps(session: Session): Promise<void> {
  const { widgetStorage } = session.services
  for (const tapJson of await widgetStorage.readTaps()) {
    const tap = parseWidgetTap(tapJson)
    if (tap) await applyTap(session, tap)
    await widgetStorage.removeTaps([tapJson])
  }
}

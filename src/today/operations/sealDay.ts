import { getNewNoteDraftKey } from '@/data'
import { dispatch, type Session } from '@/session'
import type { Action, Payload } from '@domain/commands'
import { getDayId } from '@domain/records'

export const getSealDraftKey = (date: string): string =>
  getNewNoteDraftKey({ type: 'day', id: getDayId(date) })

/** An empty `noteText` saves no note. */
export function sealDay(
  session: Session,
  payload: Payload<'sealDay'>,
  noteText: string,
): Promise<void> {
  const { date } = payload
  const actions: Action[] = [{ type: 'sealDay', payload }]
  if (noteText) {
    const target = { type: 'day', id: getDayId(date) } as const
    actions.push({ type: 'saveNote', payload: { target, text: noteText, date } })
  }
  return dispatch(session, () => actions, { draftKey: getSealDraftKey(date) })
}

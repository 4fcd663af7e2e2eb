import type { Payload } from '@domain/commands'
import { dispatch, type Session } from '@/session'

export function setChecklistItem(
  session: Session,
  payload: Payload<'setChecklistItem'>,
): Promise<void> {
  return dispatch(session, () => [{ type: 'setChecklistItem', payload }])
}

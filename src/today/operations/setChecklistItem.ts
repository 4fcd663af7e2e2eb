import { dispatch, type Session } from '@/session'
import type { Payload } from '@domain/commands'

export function setChecklistItem(
  session: Session,
  payload: Payload<'setChecklistItem'>,
): Promise<void> {
  return dispatch(session, () => [{ type: 'setChecklistItem', payload }])
}

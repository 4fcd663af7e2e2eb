import { dispatch, type Session } from '@/session'

export function acknowledgeUnlock(session: Session, mentorId: string): Promise<void> {
  return dispatch(session, () => [{ type: 'acknowledgeUnlock', payload: { mentorId } }])
}

import { dispatch, type Session } from '@/session'

export function rescueStreak(session: Session, missedDate: string): Promise<void> {
  return dispatch(session, () => [{ type: 'rescueStreak', payload: { missedDate } }])
}

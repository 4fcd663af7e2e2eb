import { dispatch, type Session } from '@/session'

export function stopBook(session: Session, planId: string): Promise<void> {
  return dispatch(session, () => [{ type: 'stopBook', payload: { planId } }])
}

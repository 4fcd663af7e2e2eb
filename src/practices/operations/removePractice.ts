import { dispatch, type Session } from '@/session'

export function removePractice(session: Session, practiceId: string): Promise<void> {
  return dispatch(session, () => [{ type: 'removePractice', payload: { practiceId } }])
}

import { dispatch, type Session } from '@/session'

/** Also acknowledges the unlock: a mentor whom the user has chosen needs no introduction. */
export function chooseMentor(session: Session, mentorId: string): Promise<void> {
  return dispatch(session, () => [
    { type: 'updateSettings', payload: { activeMentorId: mentorId } },
    { type: 'acknowledgeUnlock', payload: { mentorId } },
  ])
}

import { dispatch, type Session } from '@/session'

export function setCheckOff(session: Session, practiceId: string, checked: boolean): Promise<void> {
  return dispatch(session, ({ date }) => [
    { type: 'setCheckOff', payload: { practiceId, date, checked } },
  ])
}

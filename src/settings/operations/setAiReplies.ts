import { dispatch, type Session } from '@/session'

/** Rejects with `consent-required` when turning replies on without stored consent. */
export function setAiReplies(session: Session, aiRepliesEnabled: boolean): Promise<void> {
  return dispatch(session, () => [{ type: 'updateSettings', payload: { aiRepliesEnabled } }])
}

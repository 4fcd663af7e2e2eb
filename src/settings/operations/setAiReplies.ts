import { dispatch, type Session } from '@/session'

/** Turning replies on records consent, so the caller asks for it first. */
export function setAiReplies(session: Session, aiRepliesEnabled: boolean): Promise<void> {
  const payload = aiRepliesEnabled
    ? { aiRepliesEnabled, aiConsent: true as const }
    : { aiRepliesEnabled }
  return dispatch(session, () => [{ type: 'updateSettings', payload }])
}

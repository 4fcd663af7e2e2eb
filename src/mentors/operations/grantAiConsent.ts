import { dispatch, type Session } from '@/session'

export function grantAiConsent(
  session: Session,
  { enablesReplies }: { enablesReplies: boolean },
): Promise<void> {
  const payload = { aiConsent: true as const, ...(enablesReplies && { aiRepliesEnabled: true }) }
  return dispatch(session, () => [{ type: 'updateSettings', payload }])
}

import type { Session, SessionStore } from '@/session'
import { requestDeletion } from './deleteAccount'

/** Removes an account that the server no longer accepts from this device. */
export async function clearDevice(session: Session, sessionStore: SessionStore): Promise<void> {
  if (session.sync.status.getState().accountProblem === 'account-deleted') {
    // Resumes an interrupted deletion. If this fails, the server's daily job resumes it.
    await requestDeletion(session).catch(() => undefined)
  }
  await sessionStore.end()
}

import type { IdentityProviderName } from '@/services'
import type { Session, SessionStore } from '@/session'
import type { SignInOutcome } from './authenticate'
import { signIn } from './signIn'

/** Leaves the guest account for the one that holds the identity. */
export async function switchAccount(
  session: Session,
  sessionStore: SessionStore,
  provider: IdentityProviderName,
): Promise<SignInOutcome> {
  // Empties the outbox, so that no push is in flight when the ID token changes.
  await session.sync.synchronize()
  try {
    return await signIn(session.services, sessionStore, provider)
  } catch (error) {
    // If the auth session has already changed, this sets `accountProblem`, which offers to resume.
    session.sync.requestSync()
    throw error
  }
}

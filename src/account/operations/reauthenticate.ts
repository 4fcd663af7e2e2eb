import type { IdentityProviderName } from '@/services'
import type { Session } from '@/session'
import { authenticate, type SignInOutcome } from './authenticate'

/** Replaces a lost auth session. Another account's identity leaves the device's data untouched. */
export async function reauthenticate(
  session: Session,
  provider: IdentityProviderName,
): Promise<SignInOutcome> {
  const result = await authenticate(session.services, provider)
  if ('outcome' in result) return result.outcome
  if (result.userId !== session.userId) {
    await session.services.authentication.signOut()
    return 'otherAccount'
  }
  await session.sync.synchronize()
  return 'signedIn'
}

import type { IdentityProviderName, Services } from '@/services'
import type { SessionStore } from '@/session'
import { authenticate, type SignInOutcome } from './authenticate'

/** Opens the identity's account. It replaces any other account on this device. */
export async function signIn(
  services: Services,
  sessionStore: SessionStore,
  provider: IdentityProviderName,
): Promise<SignInOutcome> {
  const result = await authenticate(services, provider)
  if ('outcome' in result) return result.outcome
  await sessionStore.start(result.userId)
  return 'signedIn'
}

import type { IdentityProviderName, Services } from '@/services'

export type SignInOutcome = 'signedIn' | 'cancelled' | 'noAccount' | 'otherAccount'

type AuthenticationResult = { userId: string } | { outcome: 'cancelled' | 'noAccount' }

/** Signs in with a fresh credential, and stays signed in only if the identity has an account. */
export async function authenticate(
  { authentication, backend, identityProvider }: Services,
  provider: IdentityProviderName,
): Promise<AuthenticationResult> {
  const credential = await identityProvider.requestCredential(provider)
  if (!credential) return { outcome: 'cancelled' }

  const userId = await authentication.signIn(credential)
  if ((await backend.getRevision(userId)) !== null) return { userId }

  // Signing in created an auth user, which would stop a guest from linking this identity later.
  try {
    await backend.call('deleteAccount', { appleAuthorizationCode: credential.authorizationCode })
  } finally {
    await authentication.signOut()
  }
  return { outcome: 'noAccount' }
}

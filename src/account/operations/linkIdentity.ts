import type { IdentityProviderName } from '@/services'
import { callServer, readLocal, type Session } from '@/session'
import { hasErrorCode } from '@domain/errors'
import { getUser } from '@domain/records'

export type LinkOutcome = 'linked' | 'cancelled' | 'credentialInUse'

/** Has the server copy the provider from Auth to the user record, and returns whether it is set. */
async function confirmLink(session: Session): Promise<boolean> {
  await callServer(session, 'recordEntitlement', { receipt: null })
  const user = await readLocal(session, ({ records }) => getUser(records))
  return user.authProvider !== 'anonymous'
}

/** Adds an identity to the guest account, which keeps its uid and data. */
export async function linkIdentity(
  session: Session,
  provider: IdentityProviderName,
): Promise<LinkOutcome> {
  const { authentication, identityProvider } = session.services
  await session.sync.synchronize()
  const credential = await identityProvider.requestCredential(provider)
  if (!credential) return 'cancelled'

  try {
    await authentication.link(credential)
  } catch (error) {
    // An earlier attempt may have linked the identity and then lost its connection.
    if (await confirmLink(session)) return 'linked'
    if (hasErrorCode(error, 'credential-in-use')) return 'credentialInUse'
    throw error
  }
  await confirmLink(session)
  return 'linked'
}

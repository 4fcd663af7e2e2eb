import { readLocal, type Session, type SessionStore } from '@/session'
import { AppError } from '@domain/errors'
import { getUser } from '@domain/records'

/** The server deletes whoever holds the ID token, which a failed switch can leave with another uid. */
export async function requestDeletion(
  { services, userId }: Session,
  appleAuthorizationCode: string | null = null,
): Promise<void> {
  if ((await services.authentication.getUserId()) !== userId) {
    throw new AppError('unauthenticated', 'The auth session does not belong to userId')
  }
  await services.backend.call('deleteAccount', { appleAuthorizationCode })
}

/** Deletes the account on the server, and only then on the device. */
export async function deleteAccount(
  session: Session,
  sessionStore: SessionStore,
): Promise<'deleted' | 'cancelled'> {
  const { authProvider } = await readLocal(session, ({ records }) => getUser(records))
  let appleAuthorizationCode: string | null = null
  if (authProvider === 'apple') {
    const credential = await session.services.identityProvider.requestCredential('apple')
    if (!credential) return 'cancelled'
    appleAuthorizationCode = credential.authorizationCode
  }

  await requestDeletion(session, appleAuthorizationCode)
  await sessionStore.end()
  return 'deleted'
}

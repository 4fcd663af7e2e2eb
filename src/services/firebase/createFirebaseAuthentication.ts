import {
  type AuthCredential,
  linkWithCredential,
  OAuthProvider,
  signInAnonymously,
  signInWithCredential,
} from 'firebase/auth'
import { AppError, hasErrorCode } from '@domain/errors'
import type { Authentication, IdentityCredential } from '../Authentication'
import type { FirebaseConnection } from './createFirebaseConnection'
import { runFirebaseRequest } from './toAppError'

const PROVIDER_IDS = { apple: 'apple.com', google: 'google.com' }

function toAuthCredential({ provider, idToken, rawNonce }: IdentityCredential): AuthCredential {
  return new OAuthProvider(PROVIDER_IDS[provider]).credential({
    idToken,
    rawNonce: rawNonce ?? undefined,
  })
}

export function createFirebaseAuthentication(connection: FirebaseConnection): Authentication {
  async function getUserId(): Promise<string | null> {
    return (await connection.restoreUser())?.uid ?? null
  }

  /** Only a session that Auth has refused for good may be replaced by a new guest. */
  async function getUsableUserId(): Promise<string | null> {
    try {
      return await getUserId()
    } catch (error) {
      if (hasErrorCode(error, 'account-deleted', 'unauthenticated')) return null
      throw error
    }
  }

  return {
    getUserId: () => runFirebaseRequest(getUserId),

    signInAsGuest: () =>
      runFirebaseRequest(async () => {
        const userId = await getUsableUserId()
        if (userId) return userId
        const { auth } = await connection.getClients()
        return (await signInAnonymously(auth)).user.uid
      }),

    signIn: (credential) =>
      runFirebaseRequest(async () => {
        const { auth } = await connection.getClients()
        return (await signInWithCredential(auth, toAuthCredential(credential))).user.uid
      }, 'sign-in-failed'),

    link: (credential) =>
      runFirebaseRequest(async () => {
        const user = await connection.restoreUser()
        if (!user) throw new AppError('unauthenticated', 'No session is stored')
        await linkWithCredential(user, toAuthCredential(credential))
      }, 'sign-in-failed'),

    signOut: () => runFirebaseRequest(connection.signOut),
  }
}

import type { Authentication } from '@/services'
import { AppError } from '@domain/errors'
import type { TestServer } from './createTestServer'

export function createTestAuthentication(server: TestServer, initialUserId: string | null) {
  let userId = initialUserId

  const authentication: Authentication = {
    getUserId: async () => userId,
    signInAsGuest: async () => (userId ??= server.createAuthUser()),

    async signIn({ idToken, provider }) {
      userId = server.identities.get(idToken) ?? server.createAuthUser()
      server.identities.set(idToken, userId)
      server.authUsers.set(userId, provider)
      return userId
    },

    async link({ idToken, provider }) {
      if (userId === null) throw new AppError('unauthenticated')
      if (server.identities.has(idToken)) throw new AppError('credential-in-use')
      server.identities.set(idToken, userId)
      server.authUsers.set(userId, provider)
    },

    async signOut() {
      userId = null
    },
  }
  return authentication
}

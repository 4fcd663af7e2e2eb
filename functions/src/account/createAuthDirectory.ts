import { type Auth, FirebaseAuthError } from 'firebase-admin/auth'
import type { AuthDirectory } from '../services/ServerServices'

export function createAuthDirectory(auth: Auth): AuthDirectory {
  return {
    async getAuthProvider(userId) {
      const [user] = (await auth.getUsers([{ uid: userId }])).users
      if (!user) return null
      const providerIds = user.providerData.map((provider) => provider.providerId)
      if (providerIds.includes('apple.com')) return 'apple'
      return providerIds.includes('google.com') ? 'google' : 'anonymous'
    },

    async deleteUser(userId) {
      try {
        await auth.deleteUser(userId)
      } catch (error) {
        if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) throw error
      }
    },
  }
}

import type { Auth } from 'firebase-admin/auth'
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
      // Unlike `deleteUser`, this succeeds for a missing user, but it reports failures in its result.
      const [failure] = (await auth.deleteUsers([userId])).errors
      if (failure) throw failure.error
    },
  }
}

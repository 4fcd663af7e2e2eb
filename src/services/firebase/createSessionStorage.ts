import type { KeyValueStorage } from '../Services'

export interface SessionStorage {
  /** The storage to give to the Auth SDK. It ignores the SDK's removal of the session. */
  authStorage: KeyValueStorage
  /** Returns null when no session is stored. */
  readRefreshToken(): Promise<string | null>
  removeSession(): Promise<void>
}

interface StoredSession {
  stsTokenManager: { refreshToken: string }
}

/**
 * The Auth SDK removes the stored session after any start-up error but a network failure, a 503
 * included. A guest has no other credential, so only an explicit sign-out may remove it.
 */
export function createSessionStorage(storage: KeyValueStorage, sessionKey: string): SessionStorage {
  return {
    authStorage: {
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) => storage.setItem(key, value),
      async removeItem(key) {
        if (key !== sessionKey) await storage.removeItem(key)
      },
    },

    async readRefreshToken() {
      const json = await storage.getItem(sessionKey)
      return json === null ? null : (JSON.parse(json) as StoredSession).stsTokenManager.refreshToken
    },

    removeSession: () => storage.removeItem(sessionKey),
  }
}

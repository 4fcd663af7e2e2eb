import { Mutex } from 'async-mutex'
import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app'
import { type Auth, initializeAuth, type Persistence, type User } from 'firebase/auth'
import { type Firestore, getFirestore } from 'firebase/firestore/lite'
import { type Functions, getFunctions } from 'firebase/functions'
import { AppError } from '@domain/errors'
import type { KeyValueStorage } from '../Services'
import { createSessionStorage } from './createSessionStorage'
import { verifyRefreshToken } from './verifyRefreshToken'

const APP_NAME = 'heartwood'

export interface FirebaseClients {
  app: FirebaseApp
  auth: Auth
  firestore: Firestore
  functions: Functions
}

export interface FirebaseConnection {
  /** The SDK's clients, whether or not a user is signed in. */
  getClients(): Promise<FirebaseClients>
  /** Returns null when no session is stored, and rejects when a stored one cannot be restored. */
  restoreUser(): Promise<User | null>
  /** The clients, once they hold an unexpired ID token. */
  getSignedInClients(): Promise<FirebaseClients>
  signOut(): Promise<void>
}

interface FirebaseConnectionOptions {
  firebaseOptions: { apiKey: string; projectId: string; appId: string }
  storage: KeyValueStorage
  createPersistence(storage: KeyValueStorage): Persistence
  /** Runs before the clients make their first request. */
  configureClients?(clients: FirebaseClients): void
}

export function createFirebaseConnection({
  firebaseOptions,
  storage,
  createPersistence,
  configureClients,
}: FirebaseConnectionOptions): FirebaseConnection {
  const sessionKey = `firebase:authUser:${firebaseOptions.apiKey}:${APP_NAME}`
  const sessionStorage = createSessionStorage(storage, sessionKey)
  const persistence = createPersistence(sessionStorage.authStorage)
  const mutex = new Mutex()

  function initializeClients(): FirebaseClients {
    const app = initializeApp(firebaseOptions, APP_NAME)
    const newClients = {
      app,
      auth: initializeAuth(app, { persistence }),
      firestore: getFirestore(app),
      functions: getFunctions(app),
    }
    configureClients?.(newClients)
    return newClients
  }

  let clients = initializeClients()

  async function restoreStoredUser(): Promise<User | null> {
    await clients.auth.authStateReady()
    if (clients.auth.currentUser) return clients.auth.currentUser

    const refreshToken = await sessionStorage.readRefreshToken()
    if (refreshToken === null) return null
    await verifyRefreshToken(clients.auth, refreshToken)

    // The SDK reads the stored session only while it initializes.
    await deleteApp(clients.app)
    clients = initializeClients()
    await clients.auth.authStateReady()
    if (clients.auth.currentUser) return clients.auth.currentUser
    throw new AppError('unavailable', 'Auth did not restore the stored session')
  }

  const restoreUser = (): Promise<User | null> => mutex.runExclusive(restoreStoredUser)

  return {
    restoreUser,

    getClients: () =>
      mutex.runExclusive(async () => {
        await clients.auth.authStateReady()
        return clients
      }),

    async getSignedInClients() {
      const user = await restoreUser()
      if (!user) throw new AppError('unauthenticated', 'No session is stored')
      // The Functions SDK would hide a failed refresh and send the request without a token.
      await user.getIdToken()
      return clients
    },

    signOut: () =>
      mutex.runExclusive(async () => {
        await clients.auth.signOut()
        await sessionStorage.removeSession()
      }),
  }
}

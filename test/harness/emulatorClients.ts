import { randomUUID } from 'node:crypto'
import { deleteApp, getApps, initializeApp } from 'firebase/app'
import { connectAuthEmulator, initializeAuth, signInAnonymously } from 'firebase/auth'
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite'
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions'
import * as adminApp from 'firebase-admin/app'
import * as adminFirestore from 'firebase-admin/firestore'
import { createFirebaseBackend } from '@/services/firebase/createFirebaseBackend'
import type { FirebaseConnection } from '@/services/firebase/createFirebaseConnection'
import { LOOPBACK_HOST, ports, PROJECT_ID } from '@dev/ports'
import { createFirestoreStore } from '@functions/store/createFirestoreStore'

// Firestore logs a warning for each denied request.
setLogLevel('silent')

const serverApp = adminApp.initializeApp({ projectId: PROJECT_ID }, randomUUID())

afterAll(() => Promise.all([...getApps().map(deleteApp), adminApp.deleteApp(serverApp)]))

/** The Firestore emulator, with the server's privileges. */
export const emulatorStore = createFirestoreStore(adminFirestore.getFirestore(serverApp))

/** A signed-out client with its own Firebase app, so that a process can hold several. */
export function createEmulatorClient() {
  const app = initializeApp({ apiKey: 'demo-key', projectId: PROJECT_ID }, randomUUID())
  const clients = {
    app,
    auth: initializeAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  }
  connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  })
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, ports.firestore)
  connectFunctionsEmulator(clients.functions, LOOPBACK_HOST, ports.functions)

  return {
    backend: createFirebaseBackend({
      getSignedInClients: async () => clients,
    } as FirebaseConnection),
    signIn: async () => (await signInAnonymously(clients.auth)).user.uid,
    /** Rejects with the SDK's own error, which `backend.call` would convert. */
    callFunction: (name: string, request: object) =>
      httpsCallable(clients.functions, name)(request),
  }
}

/** A signed-in guest whose account was created through the `createAccount` callable. */
export async function createEmulatorAccount() {
  const client = createEmulatorClient()
  const userId = await client.signIn()
  await client.backend.call('createAccount', {
    age: 34,
    goals: ['habits'],
    aiConsent: true,
    timeZone: 'UTC',
  })
  return { ...client, userId }
}

import { connectAuthEmulator, type Persistence } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore/lite'
import { connectFunctionsEmulator } from 'firebase/functions'
import type { KeyValueStorage } from '@/services'
import {
  createFirebaseConnection,
  type FirebaseConnection,
} from '@/services/firebase/createFirebaseConnection'
import { ports, PROJECT_ID } from '../ports'

interface EmulatorOptions {
  host: string
  storage: KeyValueStorage
  createPersistence(storage: KeyValueStorage): Persistence
}

export function connectEmulators({ host, ...options }: EmulatorOptions): FirebaseConnection {
  return createFirebaseConnection({
    ...options,
    firebaseOptions: { apiKey: 'demo-key', appId: 'demo-app', projectId: PROJECT_ID },
    configureClients({ auth, firestore, functions }) {
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true })
      connectFirestoreEmulator(firestore, host, ports.firestore)
      connectFunctionsEmulator(functions, host, ports.functions)
    },
  })
}

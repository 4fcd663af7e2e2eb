import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { deleteApp, getApps } from 'firebase/app'
import { connectAuthEmulator } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore/lite'
import { connectFunctionsEmulator } from 'firebase/functions'
import { createMemoryKeyValueStorage } from '@dev/fakes/createMemoryKeyValueStorage'
import { createStoragePersistence } from '@dev/fakes/createStoragePersistence'
import { createFirebaseAuthentication } from '../createFirebaseAuthentication'
import { createFirebaseBackend } from '../createFirebaseBackend'
import { createFirebaseConnection } from '../createFirebaseConnection'

const HOST = '127.0.0.1'

export const GUEST_ID = 'guest-1'

/** `drop` closes the connection without a response. */
type Reply = { status: number; body: object } | 'drop'

export const createErrorReply = (status: number, error: object): Reply => ({
  status,
  body: { error },
})

function createIdToken() {
  const issuedAt = Math.floor(Date.now() / 1000)
  const claims = { sub: GUEST_ID, iat: issuedAt, exp: issuedAt + 3600 }
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`
}

function getDefaultBody(url: string) {
  if (url.includes('accounts:lookup')) return { users: [{ localId: GUEST_ID }] }
  if (url.includes('accounts:signUp')) {
    return { localId: GUEST_ID, idToken: createIdToken(), refreshToken: 'r', expiresIn: '3600' }
  }
  if (url.includes('/v1/token')) {
    return { access_token: createIdToken(), refresh_token: 'r', expires_in: '3600' }
  }
  return { result: null }
}

const deleteApps = () => Promise.all(getApps().map(deleteApp))

/** One loopback server in the place of Auth, Firestore and Functions, and one device's storage. */
export async function startLoopbackFirebase() {
  const storage = createMemoryKeyValueStorage()
  const requestedUrls: string[] = []
  let forcedReply: Reply | null = null

  const server = createServer((request, response) => {
    const url = request.url ?? ''
    requestedUrls.push(url)
    const reply = forcedReply ?? { status: 200, body: getDefaultBody(url) }
    if (reply === 'drop') return void request.socket.destroy()
    response.writeHead(reply.status, { 'Content-Type': 'application/json' })
    response.end(JSON.stringify(reply.body))
  })
  await new Promise<void>((resolve) => server.listen(0, HOST, resolve))
  const { port } = server.address() as AddressInfo

  return {
    requestedUrls,

    /** Answers every request with `reply`; null restores the successful answers. */
    setReply(reply: Reply | null) {
      forcedReply = reply
    },

    /** Starts the services as a new process would, on the same storage. */
    async launchApp() {
      await deleteApps()
      const connection = createFirebaseConnection({
        firebaseOptions: { apiKey: 'key', appId: 'app', projectId: 'demo-test' },
        storage,
        createPersistence: createStoragePersistence,
        configureClients({ auth, firestore, functions }) {
          connectAuthEmulator(auth, `http://${HOST}:${port}`, { disableWarnings: true })
          connectFirestoreEmulator(firestore, HOST, port)
          connectFunctionsEmulator(functions, HOST, port)
        },
      })
      await connection.getClients()
      return {
        authentication: createFirebaseAuthentication(connection),
        backend: createFirebaseBackend(connection),
      }
    },

    async stop() {
      await deleteApps()
      server.closeAllConnections()
      await new Promise((resolve) => server.close(resolve))
    },
  }
}

export type LoopbackFirebase = Awaited<ReturnType<typeof startLoopbackFirebase>>

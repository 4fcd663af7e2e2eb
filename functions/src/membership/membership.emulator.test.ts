import { randomUUID } from 'node:crypto'
import { deleteApp, initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { PROJECT_ID } from '@dev/ports'
import { getUser } from '@domain/records'
import { createTestServer } from '@test/harness/createTestServer'
import { createAuthDirectory } from '../account/createAuthDirectory'
import { runCallable } from '../callables/runCallable'
import { getAccountPath, getPrivatePath, getRecordPath, readRecords } from '../store'
import { createFirestoreStore } from '../store/createFirestoreStore'
import { createResumeDeletions } from './production/createResumeDeletions'
import { savePurchase } from './test/savePurchase'

const TEN_YEARS_OF_NOTES = 10_000
const BATCH_SIZE = 500

const app = initializeApp({ projectId: PROJECT_ID })
const auth = getAuth(app)
const firestore = getFirestore(app)
const server = createTestServer()
const services = {
  ...server.services,
  authDirectory: createAuthDirectory(auth),
  store: createFirestoreStore(firestore),
}

afterAll(() => deleteApp(app))

async function createAccount() {
  const { uid } = await auth.createUser({})
  const profile = { age: 34, goals: ['habits'], aiConsent: true, timeZone: 'UTC' }
  await runCallable(services, 'createAccount', uid, profile)
  return uid
}

async function createSubscriber() {
  const userId = await createAccount()
  const receipt = await savePurchase(server, { id: randomUUID() })
  await runCallable(services, 'recordEntitlement', userId, { receipt })
  await firestore.doc(`${getAccountPath(userId)}/reports/message`).set({ reason: 'other' })
  await firestore.doc(getPrivatePath(userId, 'command:1')).set({ rejection: null })
  return { receipt, userId }
}

async function addNotes(userId: string, noteCount: number) {
  for (let start = 0; start < noteCount; start += BATCH_SIZE) {
    const batch = firestore.batch()
    for (let index = start; index < start + BATCH_SIZE; index += 1) {
      batch.set(firestore.doc(getRecordPath(userId, `note:${index}`)), { revision: 1 })
    }
    await batch.commit()
  }
}

/** Returns every path in the emulator whose path or data holds `text`. */
async function scanFirestore(text: string) {
  // A query without a collection id matches the documents of every collection, at any depth.
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  )
  const results: { document?: { name: string } }[] = await response.json()
  return results.flatMap(({ document }) =>
    document && JSON.stringify(document).includes(text) ? document.name : [],
  )
}

const hasAuthUser = async (uid: string) => (await auth.getUsers([{ uid }])).users.length > 0

it('when an account exists, the scan finds its documents at every depth', async () => {
  const { userId } = await createSubscriber()

  expect(await scanFirestore(userId)).toEqual(
    expect.arrayContaining(
      ['/purchases/', '/reports/', '/private/', '/records/'].map(expect.stringContaining),
    ),
  )
})

it('when an account with ten years of notes is deleted, leaves nothing of its uid', async () => {
  const { userId } = await createSubscriber()
  await addNotes(userId, TEN_YEARS_OF_NOTES)

  await runCallable(services, 'deleteAccount', userId, {})

  expect(await scanFirestore(userId)).toEqual([])
  expect(await hasAuthUser(userId)).toBe(false)
}, 300_000)

it('when no device retries an interrupted deletion, the daily job finishes only that one', async () => {
  const { userId } = await createSubscriber()
  const otherId = await createAccount()
  const store = { ...services.store, deleteDescendants: () => Promise.reject(new Error('Stop')) }
  await runCallable({ ...services, store }, 'deleteAccount', userId, {}).catch(() => undefined)

  await createResumeDeletions(() => services).run({ scheduleTime: '' })

  expect(await scanFirestore(userId)).toEqual([])
  expect([await hasAuthUser(userId), await hasAuthUser(otherId)]).toEqual([false, true])
})

it('when two guests restore one purchase at once, leaves one account with access', async () => {
  const { receipt, userId } = await createSubscriber()
  const guestIds = [await createAccount(), await createAccount()]

  await Promise.allSettled(
    guestIds.map((guestId) => runCallable(services, 'recordEntitlement', guestId, { receipt })),
  )

  const users = await Promise.all(
    [userId, ...guestIds].map((id) => getUser(readRecords(services.store, id))),
  )
  expect(users.filter(({ proActive }) => proActive)).toHaveLength(1)
})

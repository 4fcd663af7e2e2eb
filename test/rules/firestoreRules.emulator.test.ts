import { readFileSync } from 'node:fs'
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'
import { PROJECT_ID } from '@dev/ports'
import { getAccountPath, getPrivatePath, getRecordPath } from '@functions/store/documents'

const OWNER_ID = 'owner'
const ACCOUNT_PATH = getAccountPath(OWNER_ID)
const RECORDS_PATH = `${ACCOUNT_PATH}/records`
const USER_PATH = getRecordPath(OWNER_ID, 'user')
const PRIVATE_PATH = getPrivatePath(OWNER_ID, 'reservation')

let environment: RulesTestEnvironment

const connectAs = (userId: string | null) =>
  (userId === null
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(userId)
  ).firestore()

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent')
  environment = await initializeTestEnvironment({
    projectId: `${PROJECT_ID}-rules`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  })
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore()
    await firestore.doc(ACCOUNT_PATH).set({ revision: 1, deletedAt: null })
    await firestore.doc(USER_PATH).set({ revision: 1, record: { type: 'user', id: 'user' } })
    await firestore.doc(PRIVATE_PATH).set({ expiresAt: '2027-01-14T09:00:00.000Z' })
  })
})

afterAll(() => environment.cleanup())

describe('the owner', () => {
  it.each([ACCOUNT_PATH, USER_PATH])('when reading %s, is allowed', async (path) => {
    await assertSucceeds(connectAs(OWNER_ID).doc(path).get())
  })

  it('when paging through records by revision, is allowed', async () => {
    await assertSucceeds(connectAs(OWNER_ID).collection(RECORDS_PATH).orderBy('revision').get())
  })

  it.each([
    ['paid access', { type: 'user', id: 'user', proActive: true }],
    ['full access', { type: 'user', id: 'user', fullAccessUntil: '2099-01-01T00:00:00.000Z' }],
    ['points', { type: 'progress', id: 'progress', points: { mind: 1000 } }],
    ['an award', { type: 'award', id: 'award:note:task', stat: 'mind', points: 1000 }],
    ['usage', { type: 'usage', id: 'usage:2027-01-14', chatCount: 0 }],
    ['a mentor unlock', { type: 'progress', id: 'progress', unlockedMentorIds: ['athena'] }],
    ['a mentor message', { type: 'message', id: 'message:1', role: 'mentor', text: 'Well done' }],
  ])('when writing %s directly, is denied', async (_description, record) => {
    const document = connectAs(OWNER_ID).doc(getRecordPath(OWNER_ID, record.id))

    await assertFails(document.set({ revision: 2, record }))
  })
})

describe.each([
  ['a signed-out client', null],
  ['another user', 'other-user'],
])('%s', (_description, userId) => {
  it.each([ACCOUNT_PATH, USER_PATH])('when reading %s, is denied', async (path) => {
    await assertFails(connectAs(userId).doc(path).get())
  })

  it("when listing the owner's records, is denied", async () => {
    await assertFails(connectAs(userId).collection(RECORDS_PATH).get())
  })
})

describe.each([
  ['the owner', OWNER_ID],
  ['a signed-out client', null],
  ['another user', 'other-user'],
])('every client: %s', (_description, userId) => {
  it.each([PRIVATE_PATH, 'books/generated'])('when reading %s, is denied', async (path) => {
    await assertFails(connectAs(userId).doc(path).get())
  })

  it('when listing all users, is denied', async () => {
    await assertFails(connectAs(userId).collection('users').get())
  })

  it('when querying records across users, is denied', async () => {
    await assertFails(connectAs(userId).collectionGroup('records').get())
  })

  it.each([getAccountPath('other-user'), getRecordPath(OWNER_ID, 'note:1'), 'books/generated'])(
    'when creating %s, is denied',
    async (path) => {
      await assertFails(connectAs(userId).doc(path).set({ revision: 1 }))
    },
  )

  it.each([ACCOUNT_PATH, USER_PATH, PRIVATE_PATH])('when updating %s, is denied', async (path) => {
    await assertFails(connectAs(userId).doc(path).update({ revision: 2 }))
  })

  it.each([ACCOUNT_PATH, USER_PATH, PRIVATE_PATH])('when deleting %s, is denied', async (path) => {
    await assertFails(connectAs(userId).doc(path).delete())
  })
})

import { randomUUID } from 'node:crypto'
import { deleteApp, initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { PROJECT_ID } from '@dev/ports'
import { FREE_CHAT_LIMIT } from '@domain/access'
import { getLocalDate } from '@domain/calendar'
import { getDay, getUser } from '@domain/records'
import { createTestServer } from '@test/harness/createTestServer'
import { runCallable } from '../callables/runCallable'
import { commitRecords } from '../store'
import { createFirestoreStore } from '../store/createFirestoreStore'

const TIME_ZONE = 'UTC'

const app = initializeApp({ projectId: PROJECT_ID })
const firestore = getFirestore(app)

afterAll(() => deleteApp(app))

test('when a free user makes 20 calls at once on Firestore, never stores more than three answers', async () => {
  const { authUsers, clock, services: testServices } = createTestServer()
  const services = { ...testServices, store: createFirestoreStore(firestore) }
  const userId = randomUUID()
  authUsers.set(userId, 'anonymous')
  const profile = { age: 34, goals: ['habits'], aiConsent: true, timeZone: TIME_ZONE }
  await runCallable(services, 'createAccount', userId, profile)
  const mentorId = await commitRecords(services.store, userId, async (records) => {
    const user = await getUser(records)
    clock.setTime(user.fullAccessUntil)
    const day = await getDay(records, getLocalDate(clock.now(), TIME_ZONE))
    records.put({ ...day, hasTaskOnLocalDate: true })
    return user.activeMentorId
  })

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () =>
      runCallable(services, 'mentorChat', userId, {
        messageId: randomUUID(),
        mentorId,
        text: 'How do I begin?',
        timeZone: TIME_ZONE,
      }),
    ),
  )

  const answers = await firestore
    .collection(`users/${userId}/records`)
    .where('record.role', '==', 'mentor')
    .get()
  expect(answers.size).toBeGreaterThan(0)
  expect(answers.size).toBeLessThanOrEqual(FREE_CHAT_LIMIT)
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(answers.size)
}, 180_000)

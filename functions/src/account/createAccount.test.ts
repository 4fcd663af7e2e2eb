import { getUser } from '@domain/records'
import { addTestBook, createTestServer } from '@test/harness'

const REQUEST = { age: 34, goals: ['habits'], aiConsent: true, timeZone: 'Europe/London' }

test('when an account is created, grants 15 days of full access by the server’s clock', async () => {
  const server = createTestServer()
  server.clock.setTime('2027-03-01T14:00:00Z')

  const userId = await server.createAccount()

  expect((await getUser(server.readRecords(userId))).fullAccessUntil).toBe(
    '2027-03-16T14:00:00.000Z',
  )
})

test('when the call is repeated on an unused account, takes its consent and keeps the dates', async () => {
  const server = createTestServer()
  const userId = await server.createAccount()
  const { fullAccessUntil } = await getUser(server.readRecords(userId))
  server.clock.setTime('2027-06-01T00:00:00Z')

  await server.call(userId, 'createAccount', { ...REQUEST, aiConsent: false })

  expect(await getUser(server.readRecords(userId))).toMatchObject({
    aiConsent: false,
    fullAccessUntil,
  })
})

test('when the call is repeated on a used account, changes nothing', async () => {
  const server = createTestServer()
  const userId = await server.createAccount()
  await addTestBook(server, userId, { chapterCount: 1 })
  const documents = server.store.listDocuments('')
  server.clock.setTime('2027-06-01T00:00:00Z')

  await server.call(userId, 'createAccount', REQUEST)

  expect(server.store.listDocuments('')).toEqual(documents)
})

test('when the auth user no longer exists, refuses', async () => {
  await expect(createTestServer().call('deleted', 'createAccount', REQUEST)).rejects.toMatchObject({
    code: 'account-deleted',
  })
})

test('when the user is under 18, keeps reminder text off the lock screen', async () => {
  const server = createTestServer()

  const userId = await server.createAccount({ age: 17 })

  expect((await getUser(server.readRecords(userId))).reminderHidesText).toBe(true)
})

import { createSessionStore } from '@/session'
import { AppError } from '@domain/errors'
import { createTestServer, createTestServices } from '@test/harness'
import { createGuestAccount, type OnboardingChoices } from './createGuestAccount'

const CHOICES: OnboardingChoices = { goals: ['habits'], age: 30, aiConsent: true }

/** The first attempt fails after the server has created the account. */
async function retryWithChoices(choices: OnboardingChoices) {
  const server = createTestServer()
  const services = createTestServices(server, { userId: null })
  const store = createSessionStore(services)
  jest.spyOn(store, 'start').mockRejectedValueOnce(new AppError('offline'))
  await createGuestAccount(services, store, CHOICES).catch(() => undefined)

  await createGuestAccount(services, store, choices)
  await store.close()
  const [user] = server.listRecords((await services.authentication.getUserId())!, 'user')
  return { server, user }
}

test('when a retry has the same choices, continues with the same guest', async () => {
  expect((await retryWithChoices(CHOICES)).server.authUsers.size).toBe(1)
})

test('when a retry declines AI, opens an account without consent', async () => {
  const { user } = await retryWithChoices({ ...CHOICES, aiConsent: false })

  expect(user).toMatchObject({ aiConsent: false, aiRepliesEnabled: false })
})

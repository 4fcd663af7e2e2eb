import type { Services } from '@/services'
import type { SessionStore } from '@/session'
import type { Goal } from '@domain/books'

const FIRST_REVISION = 1

export interface OnboardingChoices {
  goals: Goal[]
  age: number
  aiConsent: boolean
}

/** Every step is idempotent, so a retry after a failure continues with the same guest. */
async function registerGuest(
  { authentication, backend, clock }: Services,
  choices: OnboardingChoices,
): Promise<string> {
  const userId = await authentication.signInAsGuest()
  await backend.call('createAccount', { ...choices, timeZone: clock.getTimeZone() })
  return userId
}

/** Whether an earlier attempt created the account with other choices, and nothing has used it. */
async function isStaleAccount(
  { backend }: Services,
  userId: string,
  { age, aiConsent, goals }: OnboardingChoices,
): Promise<boolean> {
  const [user] = await backend.getRecords(userId, ['user'])
  if (user?.type !== 'user') return false
  const hasSameChoices =
    user.age === age && user.aiConsent === aiConsent && user.goals.join() === goals.join()
  return !hasSameChoices && (await backend.getRevision(userId)) === FIRST_REVISION
}

export async function createGuestAccount(
  services: Services,
  sessionStore: SessionStore,
  choices: OnboardingChoices,
): Promise<void> {
  let userId = await registerGuest(services, choices)
  // `createAccount` never updates, so without this a withdrawn `aiConsent` would stay granted.
  if (await isStaleAccount(services, userId, choices)) {
    await services.authentication.signOut()
    userId = await registerGuest(services, choices)
  }
  await sessionStore.start(userId, { isNewAccount: true })
}

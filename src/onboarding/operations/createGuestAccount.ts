import type { Services } from '@/services'
import type { SessionStore } from '@/session'
import type { Goal } from '@domain/books'

export interface OnboardingChoices {
  goals: Goal[]
  age: number
  aiConsent: boolean
}

/** Every step is idempotent, so a retry after a failure continues with the same guest. */
export async function createGuestAccount(
  { authentication, backend, clock }: Services,
  sessionStore: SessionStore,
  choices: OnboardingChoices,
): Promise<void> {
  const userId = await authentication.signInAsGuest()
  await backend.call('createAccount', { ...choices, timeZone: clock.getTimeZone() })
  await sessionStore.start(userId, { isNewAccount: true })
}

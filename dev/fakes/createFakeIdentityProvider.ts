import type { IdentityCredential, IdentityProvider } from '@/services'
import { AppError } from '@domain/errors'

export const SIGN_IN_MODES = ['normal', 'cancel', 'failure'] as const

export type SignInMode = (typeof SIGN_IN_MODES)[number]

export const TEST_LOGINS = ['reader-1', 'reader-2', 'reader-3'] as const

export interface FakeIdentityProvider extends IdentityProvider {
  setMode(mode: SignInMode): void
  /** Chooses who signs in next. Each name is a separate account at each provider. */
  setTestLogin(testLogin: string): void
  getIssuedCredentials(): IdentityCredential[]
}

/** Issues the unsigned JSON ID tokens that only the Auth emulator accepts. */
export function createFakeIdentityProvider(): FakeIdentityProvider {
  const issuedCredentials: IdentityCredential[] = []
  let mode: SignInMode = 'normal'
  let testLogin: string = TEST_LOGINS[0]

  return {
    async requestCredential(provider) {
      if (mode === 'cancel') return null
      if (mode === 'failure') throw new AppError('sign-in-failed', 'Simulated provider failure')
      const subject = `${provider}-${testLogin}`
      const serialNumber = issuedCredentials.length + 1
      const credential = {
        provider,
        idToken: JSON.stringify({ sub: subject, email: `${subject}@example.com` }),
        rawNonce: provider === 'apple' ? `nonce-${serialNumber}` : null,
        authorizationCode: provider === 'apple' ? `code-${serialNumber}` : null,
      }
      issuedCredentials.push(credential)
      return credential
    },
    setMode(nextMode) {
      mode = nextMode
    },
    setTestLogin(nextTestLogin) {
      testLogin = nextTestLogin
    },
    getIssuedCredentials: () => [...issuedCredentials],
  }
}

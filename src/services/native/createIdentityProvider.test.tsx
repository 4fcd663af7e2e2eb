import { createHash } from 'node:crypto'
import { exchangeCodeAsync } from 'expo-auth-session'
import { openAuthSessionAsync } from 'expo-web-browser'
import { createIdentityProvider } from './createIdentityProvider'

jest.mock('expo-application', () => ({ applicationId: 'app.heartwood' }))
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-id-token' })),
}))
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto')
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm: string, text: string, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
    getRandomValues: crypto.randomFillSync,
    randomUUID: crypto.randomUUID,
  }
})

const provider = createIdentityProvider({
  appleServicesId: 'services-id',
  appleRedirectUrl: 'https://example.com/appleRedirect',
  googleClientId: 'google-client',
})

/** Makes the browser return `fields`, and returns the parameters of the request that opened it. */
function respondWith(fields: Record<string, string>) {
  const requestParams: Record<string, string> = {}
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    Object.assign(requestParams, Object.fromEntries(new URL(url).searchParams))
    const response = new URLSearchParams({ state: requestParams.state ?? '', ...fields })
    return { type: 'success', url: `${returnUrl}#${response}` }
  })
  return requestParams
}

it('when Apple responds, returns the raw nonce whose hash Apple received', async () => {
  const requestParams = respondWith({ code: 'code', id_token: 'apple-id-token' })

  const credential = await provider.requestCredential('apple')

  expect(credential).toMatchObject({ idToken: 'apple-id-token', authorizationCode: 'code' })
  expect(requestParams).toMatchObject({
    nonce: createHash('sha256').update(`${credential?.rawNonce}`).digest('hex'),
    redirect_uri: 'https://example.com/appleRedirect',
    response_mode: 'form_post',
    response_type: 'code id_token',
  })
})

it('when Google responds, exchanges the code with the PKCE verifier', async () => {
  const requestParams = respondWith({ code: 'code' })

  const credential = await provider.requestCredential('google')

  const verifier = jest.mocked(exchangeCodeAsync).mock.lastCall?.[0].extraParams?.code_verifier
  expect(credential).toMatchObject({ provider: 'google', idToken: 'google-id-token' })
  expect(requestParams).toMatchObject({
    code_challenge: createHash('sha256').update(`${verifier}`).digest('base64url'),
    redirect_uri: 'app.heartwood:/oauthredirect',
  })
})

it('when the user closes the browser, returns null', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as never)

  expect(await provider.requestCredential('google')).toBeNull()
})

it("when the user cancels on Apple's page, returns null", async () => {
  respondWith({ error: 'user_cancelled_authorize' })

  expect(await provider.requestCredential('apple')).toBeNull()
})

it('when the response has another state, rejects with sign-in-failed', async () => {
  respondWith({ code: 'code', id_token: 'apple-id-token', state: 'other' })

  await expect(provider.requestCredential('apple')).rejects.toMatchObject({
    code: 'sign-in-failed',
  })
})

import { applicationId } from 'expo-application'
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session'
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'
import { openAuthSessionAsync } from 'expo-web-browser'
import { APPLE_RETURN_URL } from '@domain/api'
import { AppError } from '@domain/errors'
import type { IdentityCredential, IdentityProvider } from '../Authentication'

export interface IdentityProviderOptions {
  appleServicesId: string
  /** The HTTPS address of the `appleRedirect` function. */
  appleRedirectUrl: string
  /** The OAuth client of the current platform. */
  googleClientId: string
}

const APPLE_AUTHORIZATION_ENDPOINT = 'https://appleid.apple.com/auth/authorize'
const GOOGLE_AUTHORIZATION_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth'
const GOOGLE_TOKEN_ENDPOINT = 'https://oauth2.googleapis.com/token'

const CANCELLATION_ERRORS = ['user_cancelled_authorize', 'access_denied']

/**
 * Returns the response's parameters, or null when the user cancels. `AuthRequest.promptAsync` waits
 * for `redirectUri`, which for Apple is the relay and not `returnUrl`.
 */
async function authorize(
  request: AuthRequest,
  authorizationEndpoint: string,
  returnUrl: string,
): Promise<Record<string, string> | null> {
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint })
  const session = await openAuthSessionAsync(url, returnUrl)
  if (session.type !== 'success') return null
  const result = request.parseReturnUrl(session.url)
  if (result.type === 'success') return result.params
  const errorCode = result.type === 'error' ? result.error?.code : result.type
  if (errorCode && CANCELLATION_ERRORS.includes(errorCode)) return null
  throw new Error(`Authorization failed with ${errorCode}`)
}

async function requestAppleCredential(
  options: IdentityProviderOptions,
): Promise<IdentityCredential | null> {
  const rawNonce = randomUUID()
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce)
  const request = new AuthRequest({
    clientId: options.appleServicesId,
    redirectUri: options.appleRedirectUrl,
    responseType: 'code id_token',
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' },
  })
  const params = await authorize(request, APPLE_AUTHORIZATION_ENDPOINT, APPLE_RETURN_URL)
  if (!params) return null
  if (!params.id_token || !params.code) throw new Error('id_token or code is missing')
  return { provider: 'apple', idToken: params.id_token, rawNonce, authorizationCode: params.code }
}

async function requestGoogleCredential(
  options: IdentityProviderOptions,
): Promise<IdentityCredential | null> {
  const client = {
    clientId: options.googleClientId,
    redirectUri: `${applicationId}:/oauthredirect`,
  }
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    extraParams: { prompt: 'select_account' },
  })
  const params = await authorize(request, GOOGLE_AUTHORIZATION_ENDPOINT, client.redirectUri)
  if (!params) return null
  if (!params.code || !request.codeVerifier) throw new Error('code or codeVerifier is missing')
  const { idToken } = await exchangeCodeAsync(
    { ...client, code: params.code, extraParams: { code_verifier: request.codeVerifier } },
    { tokenEndpoint: GOOGLE_TOKEN_ENDPOINT },
  )
  if (!idToken) throw new Error('id_token is missing')
  return { provider: 'google', idToken, rawNonce: null, authorizationCode: null }
}

export function createIdentityProvider(options: IdentityProviderOptions): IdentityProvider {
  const flows = { apple: requestAppleCredential, google: requestGoogleCredential }
  return {
    async requestCredential(provider) {
      try {
        return await flows[provider](options)
      } catch (error) {
        throw new AppError('sign-in-failed', `Sign-in with ${provider} failed: ${String(error)}`)
      }
    },
  }
}

import type { Auth } from 'firebase/auth'
import { AppError, type ErrorCode } from '@domain/errors'
import { withTimeout } from './withTimeout'

const TIMEOUT_MS = 30_000

// https://firebase.google.com/docs/reference/rest/auth#section-refresh-token
const CODES_BY_REASON: Record<string, ErrorCode> = {
  USER_NOT_FOUND: 'account-deleted',
  USER_DISABLED: 'unauthenticated',
  TOKEN_EXPIRED: 'unauthenticated',
  INVALID_REFRESH_TOKEN: 'unauthenticated',
}

function getTokenUrl({ config, emulatorConfig }: Auth): string {
  const origin = emulatorConfig
    ? `${emulatorConfig.protocol}://${emulatorConfig.host}:${emulatorConfig.port}/`
    : `${config.apiScheme}://`
  return `${origin}${config.tokenApiHost}/v1/token?key=${config.apiKey}`
}

/**
 * Asks Auth whether a stored session is still valid. The SDK does not report why it dropped one,
 * and an outage must be told apart from a deleted account.
 */
export async function verifyRefreshToken(auth: Auth, refreshToken: string): Promise<void> {
  const request = fetch(getTokenUrl(auth), {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
  }).catch(() => {
    throw new AppError('offline', 'The token request did not reach Auth')
  })
  const response = await withTimeout(request, TIMEOUT_MS)
  if (response.ok) return

  const body: { error?: { message?: string } } = await response.json().catch(() => ({}))
  throw new AppError(
    CODES_BY_REASON[body.error?.message ?? ''] ?? 'unavailable',
    `The token request failed with status ${response.status}`,
  )
}

import * as logger from 'firebase-functions/logger'
import { importPKCS8, SignJWT } from 'jose'
import { z } from 'zod'
import { AppError } from '@domain/errors'
import type { AppleTokens } from '../../services/ServerServices'

export interface AppleTokenClientOptions {
  /** The origin of the Sign in with Apple REST API. */
  apiUrl: string
  keyId: string
  /** The contents of the `.p8` file. */
  privateKey: string
  redirectUrl: string
  servicesId: string
  teamId: string
}

const REQUEST_TIMEOUT_MS = 15_000

const tokenResponseSchema = z.object({ refresh_token: z.string() })

/** `revoke` logs any failure and rejects with `unavailable`. */
export function createAppleTokenClient(options: AppleTokenClientOptions): AppleTokens {
  async function createClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setSubject(options.servicesId)
      .setAudience('https://appleid.apple.com')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(options.privateKey, 'ES256'))
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const client = { client_id: options.servicesId, client_secret: await createClientSecret() }
    const response = await fetch(`${options.apiUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    })
    if (!response.ok) throw new Error(`${path} responded with status ${response.status}`)
    return response
  }

  return {
    async revoke(authorizationCode) {
      try {
        const response = await postForm('/auth/token', {
          grant_type: 'authorization_code',
          code: authorizationCode,
          redirect_uri: options.redirectUrl,
        })
        const token = tokenResponseSchema.parse(await response.json()).refresh_token
        await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' })
      } catch (error) {
        logger.error('Apple token revocation failed', { reason: String(error) })
        throw new AppError('unavailable', 'Apple token revocation failed')
      }
    },
  }
}

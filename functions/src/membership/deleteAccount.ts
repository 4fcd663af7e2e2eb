import { deleteAccountSchema } from '@domain/api'
import { hasErrorCode } from '@domain/errors'
import type { Handler } from '../callables/Handler'
import type { AppleTokens } from '../services/ServerServices'
import { eraseAccount } from './eraseAccount'

/** Apple requires the deletion to proceed when no token can be revoked. `AppleTokens` logs why. */
async function revokeAppleToken(appleTokens: AppleTokens, code: string): Promise<void> {
  try {
    await appleTokens.revoke(code)
  } catch (error) {
    if (!hasErrorCode(error, 'unavailable')) throw error
  }
}

export const deleteAccount: Handler<'deleteAccount'> = {
  schema: deleteAccountSchema,
  timeoutSeconds: 540,

  async handle(context, { appleAuthorizationCode }) {
    // The code expires after five minutes, so it is used before the records are deleted.
    if (appleAuthorizationCode) await revokeAppleToken(context.appleTokens, appleAuthorizationCode)
    await eraseAccount(context, context.userId)
    return null
  },
}

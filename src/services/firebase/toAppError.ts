import { FirebaseError } from 'firebase/app'
import { z } from 'zod'
import { AppError, ERROR_CODES, type ErrorCode } from '@domain/errors'

const refusalSchema = z.object({ details: z.object({ code: z.enum(ERROR_CODES) }) })

const CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'auth/credential-already-in-use': 'credential-in-use',
  'auth/email-already-in-use': 'credential-in-use',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  // Firestore's codes have no prefix. It reports a request without a response as `unknown`.
  unknown: 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'unauthenticated',
  unauthenticated: 'unauthenticated',
}

/** The Functions SDK ends its message with the HTTP status, which is 0 without a response. */
function isCallableNetworkFailure(error: FirebaseError): boolean {
  return error.code === 'functions/internal' && error.message.endsWith('[0]')
}

/** The result's message holds only the SDK's error code, never text from a response. */
export function toAppError(error: unknown, defaultCode: ErrorCode = 'unavailable'): AppError {
  if (error instanceof AppError) return error
  if (!(error instanceof FirebaseError)) return new AppError(defaultCode)
  const code = isCallableNetworkFailure(error)
    ? 'offline'
    : (refusalSchema.safeParse(error).data?.details.code ?? CODES_BY_FIREBASE_CODE[error.code])
  return new AppError(code ?? defaultCode, `Firebase failed with ${error.code}`)
}

export async function runFirebaseRequest<Result>(
  request: () => Promise<Result>,
  defaultCode?: ErrorCode,
): Promise<Result> {
  try {
    return await request()
  } catch (error) {
    throw toAppError(error, defaultCode)
  }
}

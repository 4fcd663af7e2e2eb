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
  // Firestore's codes have no prefix.
  'deadline-exceeded': 'timeout',
  'permission-denied': 'unauthenticated',
  unauthenticated: 'unauthenticated',
}

/** Only the message tells a missing response from a 500, in both Functions and Firestore. */
function isNetworkFailure({ code, message }: FirebaseError): boolean {
  // The Functions SDK appends the HTTP status, and Firestore quotes the error from `fetch`.
  if (code === 'functions/internal') return message.endsWith('[0]')
  return code === 'unknown' && /fetch|network request/i.test(message)
}

/** The result's message holds only the SDK's error code, never text from a response. */
export function toAppError(error: unknown, defaultCode: ErrorCode = 'unavailable'): AppError {
  if (error instanceof AppError) return error
  if (!(error instanceof FirebaseError)) return new AppError(defaultCode)
  const code = isNetworkFailure(error)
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

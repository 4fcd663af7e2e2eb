import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https'
import * as logger from 'firebase-functions/logger'
import { AppError, type ErrorCode } from '@domain/errors'

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  'invalid-input': 'invalid-argument',
  'text-too-long': 'invalid-argument',
  'not-found': 'not-found',
  'book-limit': 'resource-exhausted',
  'chat-limit': 'resource-exhausted',
  'chat-needs-task': 'resource-exhausted',
  'generation-limit': 'resource-exhausted',
  'generation-failed': 'unavailable',
  timeout: 'deadline-exceeded',
  unavailable: 'unavailable',
}

/** `details.code` carries the `ErrorCode` to the app. */
export function toHttpsError(callableName: string, error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_CODE[error.code] ?? 'failed-precondition'
    return new HttpsError(status, error.message, { code: error.code })
  }
  // A library's message can quote user text, so only the type and the stack frames are logged.
  const { name, message, stack = '' } = error instanceof Error ? error : new Error()
  const frames = stack.replace(message, '').split('\n').slice(1)
  logger.error('Callable failed', { callableName, errorName: name, frames })
  return new HttpsError('internal', `${callableName} failed`, { code: 'unavailable' })
}

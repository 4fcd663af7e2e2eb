export const ERROR_CODES = [
  // Transport and session
  'offline',
  'timeout',
  'unavailable',
  'unauthenticated',
  'account-deleted',
  // Input
  'invalid-input',
  'text-too-long',
  'not-found',
  'invalid-date',
  // Tasks, chapters and days
  'task-hidden',
  'note-required',
  'note-changed',
  'chapter-locked',
  'chapter-limit-free',
  'chapter-limit-paid',
  'book-limit',
  'day-sealed',
  'day-incomplete',
  'rescue-unavailable',
  'practice-limit',
  // Generation and mentors
  'consent-required',
  'ai-replies-off',
  'mentor-locked',
  'chat-limit',
  'chat-needs-task',
  'generation-limit',
  'generation-in-progress',
  'generation-failed',
  'model-not-configured',
  'book-unknown',
  'book-unsuitable',
  // Sign-in and purchases
  'sign-in-failed',
  'credential-in-use',
  'purchase-failed',
  'purchase-invalid',
  'purchase-in-use',
] as const

export type ErrorCode = (typeof ERROR_CODES)[number]

/** An expected refusal. The app turns `code` into a sentence; `message` never holds user text. */
export class AppError extends Error {
  override readonly name = 'AppError'

  constructor(
    readonly code: ErrorCode,
    message: string = code,
  ) {
    super(message)
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code)
}

import { readLocal, type Session } from '@/session'
import { findCatalogBook } from '@domain/books'
import { AppError, hasErrorCode } from '@domain/errors'
import { getUser } from '@domain/records'

export const GENERATION_TIMEOUT_MS = 60_000
const RETRY_DELAY_MS = 2000

export interface GenerationRequest {
  /** Takes a catalog book's standard content, without a model call. */
  useFallback: boolean
}

/** Repeats a call while an earlier one, such as one from before a relaunch, is still running. */
export const IN_PROGRESS_RETRY_OPTIONS = {
  retry: (failureCount: number, error: Error): boolean =>
    hasErrorCode(error, 'generation-in-progress') &&
    failureCount < GENERATION_TIMEOUT_MS / RETRY_DELAY_MS,
  retryDelay: RETRY_DELAY_MS,
}

/** Without consent, a catalog book uses its fallback content and any other book is refused. */
export async function resolveUseFallback(
  session: Session,
  bookId: string,
  { useFallback }: GenerationRequest,
): Promise<boolean> {
  const { aiConsent } = await readLocal(session, ({ records }) => getUser(records))
  if (aiConsent) return useFallback
  if (!findCatalogBook(bookId)) throw new AppError('consent-required', 'bookId has no fallback')
  return true
}

export function reportUnexpectedError(session: Session, error: Error): void {
  if (!(error instanceof AppError)) session.services.crashReporter.reportError(error)
}

import type { Moment } from '@domain/calendar'
import { AppError, hasErrorCode } from '@domain/errors'
import type { User } from '@domain/records'
import { InvalidOutputError, type OutlineOutput } from '../model'
import type { Reservation, ReservationLedger } from '../reservations'

/** Applies to questionnaires and to plans separately. Fallback content does not count. */
export const DAILY_GENERATION_LIMIT = 10

export function assertConsent(user: User): void {
  if (!user.aiConsent) throw new AppError('consent-required', 'Generation requires aiConsent')
}

export function assertBookKnown(bookStatus: OutlineOutput['bookStatus']): void {
  if (bookStatus === 'unknown') throw new AppError('book-unknown')
  if (bookStatus === 'unsuitable') throw new AppError('book-unsuitable')
}

export async function reserveGeneration(
  ledger: ReservationLedger,
  recordId: string,
  moment: Moment,
  counter: 'questionnaireCount' | 'planCount',
): Promise<Reservation> {
  const limit = DAILY_GENERATION_LIMIT
  const reservation = await ledger.reserveWithinLimit(recordId, moment, counter, limit)
  if (!reservation) throw new AppError('generation-limit', `${counter} has reached ${limit}`)
  return reservation
}

/** Refusals and invalid output cost a model call and count toward the limit. An outage does not. */
export function isCountedFailure(error: unknown): boolean {
  return (
    error instanceof InvalidOutputError ||
    hasErrorCode(error, 'book-unknown', 'book-unsuitable', 'book-limit')
  )
}

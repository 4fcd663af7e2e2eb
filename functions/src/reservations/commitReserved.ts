import { AppError } from '@domain/errors'
import type { RecordSet } from '@domain/records'
import type { HandlerContext } from '../callables/Handler'
import { commitRecords, type DocumentTransaction } from '../store'
import { type Reservation, ReservationLedger } from './ReservationLedger'

type LedgerWork<Result> = (
  records: RecordSet,
  ledger: ReservationLedger,
  transaction: DocumentTransaction,
) => Promise<Result>

/** `commitRecords`, with the user's reservations. */
export function commitWithLedger<Result>(
  { store, userId }: HandlerContext,
  work: LedgerWork<Result>,
): Promise<Result> {
  return commitRecords(store, userId, async (records, transaction) => {
    const ledger = await ReservationLedger.load(records, transaction, userId)
    const result = await work(records, ledger, transaction)
    ledger.save()
    return result
  })
}

export function assertHeld(ledger: ReservationLedger, reservation: Reservation): void {
  if (!ledger.isHeld(reservation)) {
    throw new AppError('timeout', 'The reservation expired or was replaced by a later call')
  }
}

export function assertNotReserved(ledger: ReservationLedger, recordId: string, now: Date): void {
  if (ledger.isReserved(recordId, now)) {
    throw new AppError('generation-in-progress', 'An earlier call is generating this record')
  }
}

/** Ends `reservation` and runs `work` in the same transaction, unless another call replaced it. */
export function commitReserved<Result>(
  context: HandlerContext,
  reservation: Reservation,
  work: LedgerWork<Result>,
): Promise<Result> {
  return commitWithLedger(context, (records, ledger, transaction) => {
    assertHeld(ledger, reservation)
    ledger.cancel(reservation.recordId)
    return work(records, ledger, transaction)
  })
}

/** Runs `work`. If it throws, ends `reservation`, commits `onFailure` with it, and rethrows. */
export async function cancelOnFailure<Result>(
  context: HandlerContext,
  reservation: Reservation,
  work: () => Promise<Result>,
  onFailure?: (error: unknown, records: RecordSet, ledger: ReservationLedger) => Promise<void>,
): Promise<Result> {
  try {
    return await work()
  } catch (error) {
    await commitReserved(context, reservation, async (records, ledger) =>
      onFailure?.(error, records, ledger),
    )
    throw error
  }
}

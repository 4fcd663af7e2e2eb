import { getLocalDate, type Moment } from '@domain/calendar'
import { getUsage, type RecordSet, type Usage } from '@domain/records'
import { type DocumentTransaction, getPrivatePath } from '../store'

/** No call waits this long for the model, so only the reservation of a crashed call expires. */
export const RESERVATION_TTL_MS = 60_000

export type UsageCounter = Exclude<keyof Usage, 'type' | 'id' | 'date'>

/** One unit of a daily limit, which counts toward `localDate` once it is used. */
interface Allowance {
  counter: UsageCounter
  localDate: string
  timeZone: string
}

export interface Reservation {
  /** The id of the record that the call will write. */
  recordId: string
  /** Tells a call apart from a retry that replaced its reservation. */
  sequence: number
  expiresAt: string
  allowance: Allowance | null
}

interface LedgerDocument {
  lastSequence: number
  reservations: Reservation[]
  lastAllowances: Partial<Record<UsageCounter, Allowance>>
}

const EMPTY_LEDGER: LedgerDocument = { lastSequence: 0, reservations: [], lastAllowances: {} }

/**
 * One user's model calls in flight, within one transaction. A reservation holds a unit of a daily
 * limit without using it, so a failed or abandoned call needs no refund.
 */
export class ReservationLedger {
  private hasChanged = false

  private constructor(
    private readonly records: RecordSet,
    private readonly transaction: DocumentTransaction,
    private readonly path: string,
    private document: LedgerDocument,
  ) {}

  static async load(
    records: RecordSet,
    transaction: DocumentTransaction,
    userId: string,
  ): Promise<ReservationLedger> {
    const path = getPrivatePath(userId, 'reservations')
    const [document = EMPTY_LEDGER] = await transaction.getAll([path])
    return new ReservationLedger(records, transaction, path, document as LedgerDocument)
  }

  isReserved(recordId: string, now: Date): boolean {
    return this.listUnexpired(now).some((reservation) => reservation.recordId === recordId)
  }

  /** False once the reservation was cancelled, or expired and was dropped by another call. */
  isHeld({ sequence }: Reservation): boolean {
    return this.document.reservations.some((reservation) => reservation.sequence === sequence)
  }

  /** Reserves a call that has no daily limit. */
  reserve(recordId: string, now: Date, allowance: Allowance | null = null): Reservation {
    const sequence = this.document.lastSequence + 1
    const expiresAt = new Date(now.getTime() + RESERVATION_TTL_MS).toISOString()
    const reservation = { recordId, sequence, expiresAt, allowance }
    this.update({ lastSequence: sequence, reservations: [...this.listUnexpired(now), reservation] })
    return reservation
  }

  /** Returns null when the used and reserved units of `counter` have reached `limit`. */
  async reserveWithinLimit(
    recordId: string,
    { timestamp, timeZone }: Moment,
    counter: UsageCounter,
    limit: number,
  ): Promise<Reservation | null> {
    const allowance = { counter, timeZone, localDate: getLocalDate(timestamp, timeZone) }
    const reservedCount = this.listUnexpired(timestamp).filter(
      (reservation) => reservation.allowance?.counter === counter,
    ).length
    if ((await this.countUsed(allowance, timestamp)) + reservedCount >= limit) return null
    return this.reserve(recordId, timestamp, allowance)
  }

  /** Counts the reservation's unit toward its daily limit. */
  async useAllowance({ allowance }: Reservation, now: Date): Promise<void> {
    if (!allowance) return
    const usage = await getUsage(this.records, allowance.localDate)
    this.records.put({ ...usage, [allowance.counter]: (await this.countUsed(allowance, now)) + 1 })
    this.update({
      lastAllowances: { ...this.document.lastAllowances, [allowance.counter]: allowance },
    })
  }

  cancel(recordId: string): void {
    this.update({
      reservations: this.document.reservations.filter((item) => item.recordId !== recordId),
    })
  }

  /** Writes the ledger if it changed. */
  save(): void {
    if (this.hasChanged) this.transaction.set(this.path, this.document)
  }

  /** A count follows the user into another zone until midnight in the zone where it was used. */
  private async countUsed({ counter, localDate }: Allowance, now: Date): Promise<number> {
    const usedCount = (await getUsage(this.records, localDate))[counter]
    const last = this.document.lastAllowances[counter]
    if (!last || getLocalDate(now, last.timeZone) !== last.localDate) return usedCount
    return Math.max(usedCount, (await getUsage(this.records, last.localDate))[counter])
  }

  private listUnexpired(now: Date): Reservation[] {
    return this.document.reservations.filter(({ expiresAt }) => expiresAt > now.toISOString())
  }

  private update(changes: Partial<LedgerDocument>): void {
    this.document = { ...this.document, ...changes }
    this.hasChanged = true
  }
}

import type { RecordSet } from '../records'

export interface CommandContext {
  records: RecordSet
  commandId: string
  /** When the user acted, by the device's clock, but never later than `now`. */
  occurredAt: Date
  timeZone: string
  /** The clock of whoever runs the command: the device's first, then the server's. */
  now: Date
}

import type { RecordSet } from '../records'

export interface CommandContext {
  records: RecordSet
  commandId: string
  /** When the user acted, by the device's clock, limited to the account's lifetime up to `now`. */
  occurredAt: Date
  timeZone: string
  /** The clock of whoever runs the command: the device's first, then the server's. */
  now: Date
}

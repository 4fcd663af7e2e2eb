import { randomUUID } from 'node:crypto'

/** Builds a command for `applyCommands`, by default at a test server's initial time. */
export function createCommand(
  type: string,
  payload: unknown,
  { occurredAt = '2027-03-01T14:00:00.000Z', timeZone = 'America/New_York' } = {},
) {
  return { id: randomUUID(), type, occurredAt, timeZone, payload }
}

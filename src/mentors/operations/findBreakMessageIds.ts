import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import type { MentorMessage } from '@domain/records'
import { ADULT_AGE } from '@domain/safety'

/** A pause of this length counts as a break, and starts a new conversation. */
const MIN_BREAK_MS = 30 * millisecondsInMinute

type TimedMessage = Pick<MentorMessage, 'id' | 'role' | 'kind' | 'createdAt'>

/** Returns the ids of the answers that a break notice follows. `messages` is oldest first. */
export function findBreakMessageIds(messages: TimedMessage[], age: number): Set<string> {
  const intervalMs = (age < ADULT_AGE ? 1 : 3) * millisecondsInHour
  const ids = new Set<string>()
  let intervalStartMs = -Infinity
  let previousMs = -Infinity

  for (const message of messages.filter(({ kind }) => kind === 'chat')) {
    const createdAtMs = Date.parse(message.createdAt)
    if (createdAtMs - previousMs >= MIN_BREAK_MS) intervalStartMs = createdAtMs
    previousMs = createdAtMs
    if (message.role === 'mentor' && createdAtMs - intervalStartMs >= intervalMs) {
      ids.add(message.id)
      intervalStartMs = createdAtMs
    }
  }
  return ids
}

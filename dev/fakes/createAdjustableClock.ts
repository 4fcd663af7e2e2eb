import type { DeviceClock } from '@/services'
import { createListenerSet } from './createListenerSet'

export interface AdjustableClock extends DeviceClock {
  setTime(time: Date | string): void
  advanceTime(durationMs: number): void
  setTimeZone(timeZone: string): void
}

/** A clock that stands still until it is set. Every change notifies the subscribers. */
export function createAdjustableClock(
  initialTime: Date | string = '2027-03-01T14:00:00.000Z',
  initialTimeZone = 'America/New_York',
): AdjustableClock {
  const listeners = createListenerSet()
  let timeMs = new Date(initialTime).getTime()
  let timeZone = initialTimeZone

  function setTime(time: Date | string): void {
    timeMs = new Date(time).getTime()
    listeners.notify()
  }

  return {
    now: () => new Date(timeMs),
    getTimeZone: () => timeZone,
    subscribe: listeners.add,
    setTime,
    advanceTime: (durationMs) => setTime(new Date(timeMs + durationMs)),
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone
      listeners.notify()
    },
  }
}

import { millisecondsInMinute } from 'date-fns/constants'
import { getCalendars } from 'expo-localization'
import { AppState } from 'react-native'
import type { DeviceClock } from '../Services'

// Hermes caches the zone until the process ends, so `Intl` would miss a journey.
export function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC'
}

/** `getTimeMs` returns the time in milliseconds since the epoch. */
export function createDeviceClock(getTimeMs: () => number = Date.now): DeviceClock {
  const listeners = new Set<() => void>()
  let timeZone = readTimeZone()
  let timer: ReturnType<typeof setTimeout> | undefined

  function scheduleTick(): void {
    clearTimeout(timer)
    if (listeners.size === 0) return
    timer = setTimeout(emitTick, millisecondsInMinute - (getTimeMs() % millisecondsInMinute))
  }

  function emitTick(): void {
    timeZone = readTimeZone()
    scheduleTick()
    for (const listener of [...listeners]) listener()
  }

  // Registered before the app's own listeners, which therefore read the new zone on resume.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') emitTick()
  })

  return {
    now: () => new Date(getTimeMs()),
    getTimeZone: () => timeZone,
    subscribe(listener) {
      listeners.add(listener)
      scheduleTick()
      return () => {
        listeners.delete(listener)
        scheduleTick()
      }
    },
  }
}

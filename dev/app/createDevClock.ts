import type { DeviceClock } from '@/services'
import { createDeviceClock } from '@/services/native/createDeviceClock'
import { controlsStore } from './controlsStore'

/** The device's clock, moved by the controls' offset and zone. */
export function createDevClock(): DeviceClock {
  const clock = createDeviceClock(() => Date.now() + controlsStore.getState().clockOffsetMs)

  return {
    now: clock.now,
    getTimeZone: () => controlsStore.getState().timeZone ?? clock.getTimeZone(),
    subscribe(listener) {
      let unsubscribeTicks = clock.subscribe(listener)
      const unsubscribeControls = controlsStore.subscribe((controls, previous) => {
        const hasMoved = controls.clockOffsetMs !== previous.clockOffsetMs
        if (!hasMoved && controls.timeZone === previous.timeZone) return
        // Subscribing again aligns the next tick with the moved clock's minute.
        unsubscribeTicks()
        unsubscribeTicks = clock.subscribe(listener)
        listener()
      })
      return () => {
        unsubscribeTicks()
        unsubscribeControls()
      }
    },
  }
}

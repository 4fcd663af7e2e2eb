import { Accelerometer, type AccelerometerMeasurement } from 'expo-sensors'
import { Platform } from 'react-native'
import type { Tilt } from '../Services'

const UPDATE_INTERVAL_MS = 50

/** The change in gravity, in g, that counts as a full tilt: about 25 degrees. */
const FULL_TILT_G = 0.4

// iOS reports the direction of gravity, and Android the opposite direction.
const GRAVITY_SIGN = Platform.OS === 'android' ? -1 : 1

function toTiltValue(changeG: number): number {
  return Math.max(-1, Math.min(1, (GRAVITY_SIGN * changeG) / FULL_TILT_G))
}

/**
 * Measures tilt against the way in which the phone is first held; `x` grows to the right and `y`
 * downward. The accelerometer, unlike device motion, needs no permission.
 */
export function createAccelerometerTilt(): Tilt {
  return {
    subscribe(listener) {
      let origin: AccelerometerMeasurement | undefined
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS)
      const subscription = Accelerometer.addListener((measurement) => {
        origin ??= measurement
        listener({
          x: toTiltValue(measurement.x - origin.x),
          y: toTiltValue(origin.y - measurement.y),
        })
      })
      return () => subscription.remove()
    },
  }
}

import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated'
import { useServices } from '@/services'
import { motion, type Point, useReducedMotion } from '@/ui'

/** Returns the smoothed tilt. The sensor runs only on a focused screen without Reduce Motion. */
export function useTilt(): SharedValue<Point> {
  const { tilt: sensor } = useServices()
  const isFocused = useIsFocused()
  const isMotionReduced = useReducedMotion()
  const tilt = useSharedValue({ x: 0, y: 0 })

  useEffect(() => {
    if (!isFocused || isMotionReduced) return
    return sensor.subscribe((point) => tilt.set(withSpring(point, motion.spring.standard)))
  }, [sensor, tilt, isFocused, isMotionReduced])

  return tilt
}

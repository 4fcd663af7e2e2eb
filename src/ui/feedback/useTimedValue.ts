import { useEffect } from 'react'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { motion } from '../theme/motion'

/** Returns a shared value that starts at `initialValue` and eases to each new `target`. */
export function useTimedValue(
  target: number,
  durationMs: number,
  initialValue = target,
): SharedValue<number> {
  const value = useSharedValue(initialValue)
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: motion.easing.standard }))
  }, [value, target, durationMs])
  return value
}

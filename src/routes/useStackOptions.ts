import type { StackNavigationOptions } from '@react-navigation/stack'
import { Platform } from 'react-native'
import { motion, useReducedMotion } from '@/ui'

/** The options of every stack's screens. Reduce Motion turns the slide into a fade. */
export function useStackOptions(
  animation: 'slide_from_right' | 'slide_from_bottom',
): StackNavigationOptions {
  const isMotionReduced = useReducedMotion()
  const duration = isMotionReduced ? motion.durationMs.fade : motion.durationMs.transition
  const transition = { animation: 'timing', config: { duration } } as const
  return {
    headerShown: false,
    animation: isMotionReduced ? 'fade' : animation,
    transitionSpec: { open: transition, close: transition },
    // Android's own back gesture uses the screen's edges.
    gestureEnabled: Platform.OS === 'ios' && animation === 'slide_from_right',
    cardStyle: { flex: 1 },
  }
}

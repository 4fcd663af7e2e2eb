import { useEffect, type ReactElement, type ReactNode } from 'react'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { motion } from '../theme/motion'

interface RevealProps {
  /** `rise` moves up 8 points; `spring` scales up with overshoot. Reduce Motion only fades. */
  effect?: 'fade' | 'rise' | 'spring'
  delayMs?: number
  children: ReactNode
}

/** Fades its children in on mount. */
export function Reveal({ effect = 'rise', delayMs = 0, children }: RevealProps): ReactElement {
  const activeEffect = useReducedMotion() ? 'fade' : effect
  const progress = useSharedValue(0)

  useEffect(() => {
    const animation =
      activeEffect === 'spring'
        ? withSpring(1, motion.spring.overshoot)
        : withTiming(1, { duration: motion.durationMs.fade, reduceMotion: ReduceMotion.Never })
    progress.set(withDelay(delayMs, animation, ReduceMotion.Never))
  }, [progress, activeEffect, delayMs])

  const style = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      { translateY: activeEffect === 'rise' ? 8 * (1 - progress.get()) : 0 },
      { scale: activeEffect === 'spring' ? 0.5 + progress.get() / 2 : 1 },
    ],
  }))

  return <Animated.View style={style}>{children}</Animated.View>
}

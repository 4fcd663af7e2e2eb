import type { ReactElement } from 'react'
import Animated, { useAnimatedProps } from 'react-native-reanimated'
import { Path } from 'react-native-svg'
import { useTimedValue } from '../feedback/useTimedValue'
import { motion } from '../theme/motion'
import type { Ring } from './getRings'

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface RingStrokeProps {
  ring: Ring
  /** The drawn fraction, from 0 to 1. A change animates. */
  progress: number
  /** The fraction at mount, from which the stroke animates to `progress`. */
  initialProgress?: number
  durationMs?: number
  stroke: string
  strokeWidth: number
}

/** An SVG element that draws part of `ring`, clockwise from the top. */
export function RingStroke({
  ring,
  progress,
  initialProgress,
  durationMs = motion.durationMs.ringDraw,
  stroke,
  strokeWidth,
}: RingStrokeProps): ReactElement {
  const { path, perimeter } = ring
  const fraction = useTimedValue(Math.min(Math.max(progress, 0), 1), durationMs, initialProgress)
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: perimeter * (1 - fraction.get()),
    // A dash of zero length would still draw its round cap.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }))
  return (
    <AnimatedPath
      d={path}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[perimeter, perimeter]}
      animatedProps={animatedProps}
    />
  )
}

interface DottedRingProps {
  ring: Ring
  stroke: string
  strokeWidth?: number
  /** The approximate distance between dots. */
  spacing?: number
  opacity?: number
}

/** An SVG element that draws `ring` as evenly spaced dots. */
export function DottedRing({
  ring,
  stroke,
  strokeWidth = 1.5,
  spacing = 5,
  opacity,
}: DottedRingProps): ReactElement {
  const period = ring.perimeter / Math.round(ring.perimeter / spacing)
  return (
    <Path
      d={ring.path}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeDasharray={[0.1, period - 0.1]}
    />
  )
}

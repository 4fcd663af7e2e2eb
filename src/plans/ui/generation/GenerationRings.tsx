import { type ReactElement, useEffect } from 'react'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { Path } from 'react-native-svg'
import {
  BookCover,
  DottedRing,
  getFittingRadius,
  getRings,
  motion,
  type Ring,
  RingCanvas,
  useReducedMotion,
  useThemeColors,
} from '@/ui'
import type { Book } from '@domain/books'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const RING_COUNT = 9
const INITIAL_RING_COUNT = 2
const STILL_FRACTION = 0.38
const DOT_SIZE = 10

interface GenerationRingsProps {
  book: Book
  size: number
  /** From 0 to 1. It sets how many rings are closed. */
  progress: number
  isStopped: boolean
}

export function GenerationRings({
  book,
  size,
  progress,
  isStopped,
}: GenerationRingsProps): ReactElement {
  const colors = useThemeColors()
  const radius = getFittingRadius(size, DOT_SIZE)
  const rings = getRings({ seed: 'generation', count: RING_COUNT, radius, innerRatio: 0.54 })
  const activeIndex =
    INITIAL_RING_COUNT + Math.floor(progress * (RING_COUNT - INITIAL_RING_COUNT - 1))

  return (
    <RingCanvas size={size} overlay={<BookCover book={book} width={size * 0.27} />}>
      {rings.slice(0, activeIndex).map((ring, index) => (
        <Path
          key={index}
          d={ring.path}
          fill="none"
          stroke={isStopped ? colors.stroke.control : colors.control.accent}
          strokeOpacity={0.4 + (0.5 * index) / RING_COUNT}
          strokeWidth={1.4}
        />
      ))}
      {rings.slice(activeIndex).map((ring, index) => (
        <DottedRing
          key={index}
          ring={ring}
          stroke={colors.stroke.control}
          spacing={7}
          opacity={0.6}
        />
      ))}
      <ActiveRing
        key={activeIndex}
        ring={rings[activeIndex]!}
        stroke={isStopped ? colors.text.error : colors.control.accent}
        isStopped={isStopped}
      />
    </RingCanvas>
  )
}

interface ActiveRingProps {
  ring: Ring
  stroke: string
  isStopped: boolean
}

function ActiveRing({
  ring: { path, perimeter },
  stroke,
  isStopped,
}: ActiveRingProps): ReactElement {
  const isStill = useReducedMotion() || isStopped
  const fraction = useSharedValue(STILL_FRACTION)
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: perimeter * (1 - fraction.get()) }))
  // The dot is a second dash of almost zero length, so it follows the path exactly.
  const dotProps = useAnimatedProps(() => ({ strokeDashoffset: perimeter * (2 - fraction.get()) }))

  useEffect(() => {
    fraction.set(isStill ? STILL_FRACTION : 0)
    if (isStill) return
    const timing = { duration: motion.durationMs.loadingCycle, easing: Easing.inOut(Easing.quad) }
    fraction.set(withRepeat(withTiming(1, timing), -1))
    return () => cancelAnimation(fraction)
  }, [fraction, isStill])

  const pathProps = { d: path, fill: 'none', stroke, strokeLinecap: 'round' } as const
  return (
    <>
      <AnimatedPath
        {...pathProps}
        strokeWidth={3}
        strokeDasharray={[perimeter, perimeter]}
        animatedProps={arcProps}
      />
      <AnimatedPath
        {...pathProps}
        strokeWidth={DOT_SIZE}
        strokeDasharray={[0.1, 2 * perimeter - 0.1]}
        animatedProps={dotProps}
      />
    </>
  )
}

import { useEffect, useRef, type ReactElement } from 'react'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { motion } from '../theme/motion'
import { getOutermostRing } from './getRings'
import { RingCanvas } from './RingCanvas'
import { DEFAULT_SLICE_SEED, getSliceRings, SLICE_VIEW_BOX_SIZE } from './sliceGeometry'
import { SliceBands, SliceBark, SliceCracks } from './SliceShapes'

export interface SliceProps {
  size: number
  /** Clamped to 1–99. */
  ringCount: number
  seed?: string
}

/** A slice of a trunk. When `ringCount` changes, the slice springs to its size. */
export function Slice({ size, ringCount, seed = DEFAULT_SLICE_SEED }: SliceProps): ReactElement {
  const rings = getSliceRings(seed, ringCount)
  const outerRing = getOutermostRing(rings)
  const previousCount = useRef(ringCount)
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    if (ringCount === previousCount.current) return
    const startScale = ringCount > previousCount.current ? 0.97 : 1.02
    previousCount.current = ringCount
    scale.set(
      withSequence(withTiming(startScale, { duration: 0 }), withSpring(1, motion.spring.overshoot)),
    )
  }, [ringCount, scale])

  return (
    <Animated.View style={[{ width: size, height: size }, scaleStyle]}>
      <RingCanvas size={size} viewBoxSize={SLICE_VIEW_BOX_SIZE}>
        <SliceBark outerRing={outerRing} />
        <SliceBands rings={rings} ringCount={rings.length} size={size} />
        <SliceCracks outerRing={outerRing} />
      </RingCanvas>
    </Animated.View>
  )
}

import { useEffect, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { playHaptic } from '../feedback/playHaptic'
import { Reveal } from '../feedback/Reveal'
import { motion } from '../theme/motion'
import type { Point } from './closedCurve'
import { getOutermostRing } from './getRings'
import { RingCanvas } from './RingCanvas'
import type { SliceProps } from './Slice'
import { DEFAULT_SLICE_SEED, getSliceRings, SLICE_VIEW_BOX_SIZE } from './sliceGeometry'
import { SliceBands, SliceBark, SliceCracks } from './SliceShapes'

/** Rings are grouped into this many views, so a frame costs the same at any ring count. */
const MAX_LAYER_COUNT = 10
const MAX_TILT_OFFSET = 12
const RIPPLE_SCALE = 0.045
/** The ripple's width, as a fraction of the radius. */
const RIPPLE_WIDTH = 0.5

interface InteractiveSliceProps extends SliceProps {
  /** `x` and `y` range from -1 to 1. Ignored under Reduce Motion. */
  tilt?: SharedValue<Point>
}

/** A slice that grows outward on mount, leans with `tilt` and ripples when it is touched. */
export function InteractiveSlice({
  size,
  ringCount,
  seed = DEFAULT_SLICE_SEED,
  tilt,
}: InteractiveSliceProps): ReactElement {
  const isMotionReduced = useReducedMotion()
  const rings = getSliceRings(seed, ringCount)
  const outerRing = getOutermostRing(rings)
  const growth = useSharedValue(0)
  const ripple = useSharedValue(0)
  const growthDurationMs = rings.length * motion.durationMs.stagger

  useEffect(() => {
    growth.set(withTiming(1, { duration: growthDurationMs, easing: Easing.out(Easing.cubic) }))
  }, [growth, growthDurationMs])

  function startRipple(): void {
    playHaptic('soft')
    ripple.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration: motion.durationMs.ripple }),
      ),
    )
  }

  const ringsPerLayer = Math.ceil(rings.length / MAX_LAYER_COUNT)
  const layers = Array.from({ length: Math.ceil(rings.length / ringsPerLayer) }, (_, index) =>
    rings.slice(index * ringsPerLayer, (index + 1) * ringsPerLayer),
  ).reverse()
  const layerProps = { size, growth, ripple, tilt: isMotionReduced ? undefined : tilt }

  return (
    <Reveal effect="fade">
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPressIn={startRipple}
        style={{ width: size, height: size }}
      >
        {layers.map((layerRings, index) => (
          <SliceLayer
            key={index}
            radiusRatio={getOutermostRing(layerRings).radiusRatio}
            {...layerProps}
          >
            {index === 0 && <SliceBark outerRing={outerRing} />}
            <SliceBands rings={layerRings} ringCount={rings.length} size={size} />
          </SliceLayer>
        ))}
        <SliceLayer radiusRatio={1} {...layerProps}>
          <SliceCracks outerRing={outerRing} />
        </SliceLayer>
      </Pressable>
    </Reveal>
  )
}

interface SliceLayerProps {
  size: number
  radiusRatio: number
  growth: SharedValue<number>
  ripple: SharedValue<number>
  tilt?: SharedValue<Point>
  children: ReactNode
}

function SliceLayer({
  size,
  radiusRatio,
  growth,
  ripple,
  tilt,
  children,
}: SliceLayerProps): ReactElement {
  const style = useAnimatedStyle(() => {
    const tiltOffset = MAX_TILT_OFFSET * (1 - radiusRatio)
    const ripplePhase = (ripple.get() * (1 + RIPPLE_WIDTH) - radiusRatio) / RIPPLE_WIDTH
    const rippleHeight = Math.sin(Math.PI * Math.min(Math.max(ripplePhase, 0), 1))
    return {
      transform: [
        { translateX: (tilt?.get().x ?? 0) * tiltOffset },
        { translateY: (tilt?.get().y ?? 0) * tiltOffset },
        { scale: Math.min(growth.get() / radiusRatio, 1) * (1 + RIPPLE_SCALE * rippleHeight) },
      ],
    }
  })
  // The canvas covers only this layer's rings and their centre offset, which saves bitmap memory.
  const extent = radiusRatio + 0.2 * (1 - radiusRatio)
  return (
    <View style={styles.layer}>
      <Animated.View style={style}>
        <RingCanvas size={size * extent} viewBoxSize={SLICE_VIEW_BOX_SIZE * extent}>
          {children}
        </RingCanvas>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
})

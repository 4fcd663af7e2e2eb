import { useEffect, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { Path } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'
import { useIsOnScreen } from '../feedback/useIsOnScreen'
import { DEFAULT_SEED, getFittingRadius, getRing } from '../illustrations/getRings'
import { RingCanvas } from '../illustrations/RingCanvas'
import { motion } from '../theme/motion'
import { getColor, type ColorName } from '../theme/themes'
import { useThemeColors } from '../theme/useThemeColors'

const STROKE_WIDTH = 2.4

interface SpinnerProps {
  size?: number
  color?: ColorName
  /** The name that a screen reader speaks. Omit it when text beside the spinner says the same. */
  label?: string
  /** Stays still inside the ring, such as a medallion. */
  children?: ReactNode
}

export function Spinner({
  size = 24,
  color = 'accent',
  label,
  children,
}: SpinnerProps): ReactElement {
  const stroke = getColor(useThemeColors(), color)
  const { path, perimeter } = getRing(DEFAULT_SEED, getFittingRadius(size, STROKE_WIDTH))
  const isOnScreen = useIsOnScreen()
  const angle = useSharedValue(0)
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }))

  useEffect(() => {
    if (!isOnScreen) return
    angle.set(0)
    angle.set(
      withRepeat(
        withTiming(360, { duration: motion.durationMs.loadingCycle, easing: Easing.linear }),
        -1,
      ),
    )
    return () => cancelAnimation(angle)
  }, [angle, isOnScreen])

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'progressbar' : undefined}
      aria-label={label}
      style={styles.spinner(size)}
    >
      <Animated.View style={rotationStyle}>
        <RingCanvas size={size}>
          <Path
            d={path}
            fill="none"
            stroke={stroke}
            strokeOpacity={0.22}
            strokeWidth={STROKE_WIDTH}
          />
          <Path
            d={path}
            fill="none"
            stroke={stroke}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[perimeter * 0.35, perimeter]}
          />
        </RingCanvas>
      </Animated.View>
      {children ? <View style={styles.center}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  spinner: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  center: { position: 'absolute' },
})

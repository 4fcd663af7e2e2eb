import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Circle, G } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'
import { Icon } from '../text/Icon'
import { mixColors } from '../theme/mixColors'
import { useThemeColors } from '../theme/useThemeColors'
import { medallionColors } from './illustrationTokens'
import { mentorEmblems } from './mentorEmblems'
import { RingCanvas } from './RingCanvas'

const MIN_DETAILED_SIZE = 48
const DOT_RING_RADIUS = 40
const DOT_PERIOD = (2 * Math.PI * DOT_RING_RADIUS) / 56

interface MedallionProps {
  mentorId: string
  tier: keyof typeof medallionColors
  size: number
  /** Adds a lock. A Sage keeps its colours; the other tiers turn neutral. */
  isLocked?: boolean
}

/** A mentor's emblem. It is decorative: show or speak the name beside it. */
export function Medallion({
  mentorId,
  tier,
  size,
  isLocked = false,
}: MedallionProps): ReactElement {
  const colors = useThemeColors()
  const { borderColor, fillColor, strokeColor } =
    isLocked && tier !== 'sage'
      ? {
          borderColor: colors.stroke.divider,
          fillColor: colors.surface.sunken,
          strokeColor: colors.stroke.control,
        }
      : medallionColors[tier]
  const isDetailed = size >= MIN_DETAILED_SIZE
  const lockSize = Math.max(size * 0.3, 20)
  const lock = isLocked && (
    <View style={styles.lock(lockSize)}>
      <Icon name="lock" size={lockSize * 0.54} />
    </View>
  )
  return (
    <RingCanvas size={size} viewBoxSize={isDetailed ? 102 : 98} overlay={lock}>
      {isDetailed && (
        <Circle cy={2} r={49} fill={mixColors(borderColor, '#000000', isLocked ? 0.1 : 0.3)} />
      )}
      <Circle r={49} fill={borderColor} />
      <Circle r={44.5} fill={fillColor} />
      {isDetailed && (
        <Circle
          r={DOT_RING_RADIUS}
          fill="none"
          stroke={isLocked ? strokeColor : borderColor}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeDasharray={[0.1, DOT_PERIOD - 0.1]}
        />
      )}
      <G
        transform={`scale(${isDetailed ? 1.3 : 1.55}) translate(-24 -24)`}
        fill="none"
        stroke={strokeColor}
        strokeWidth={isDetailed ? 1.6 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {mentorEmblems[mentorId]}
      </G>
    </RingCanvas>
  )
}

const styles = StyleSheet.create((theme) => ({
  lock: (size: number) => ({
    position: 'absolute',
    right: -size / 6,
    bottom: -size / 12,
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.cornerRadius.full,
    borderWidth: theme.strokeWidth.divider,
    borderColor: theme.color.stroke.divider,
    backgroundColor: theme.color.surface.raised,
  }),
}))

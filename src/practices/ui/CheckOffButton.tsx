import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { Path } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'
import {
  componentSize,
  getFittingRadius,
  getRing,
  motion,
  Pressable,
  RingBlob,
  RingCanvas,
  RingStroke,
  Text,
  useThemeColors,
  useTimedValue,
} from '@/ui'
import { POINTS } from '@domain/progress'
import type { PracticeSummary } from '../operations/getPracticeSummary'
import { useCheckOffToggle } from './useCheckOffToggle'

const SIZE = componentSize.practiceButton
const FACE_SIZE = 50
const HALO_SIZES = [SIZE, 57]
const POINTS_RISE = 40

/** Checking off fills the face and closes the outer ring, while the points rise and fade. */
export function CheckOffButton({ summary }: { summary: PracticeSummary }): ReactElement {
  const { t } = useLingui()
  const colors = useThemeColors()
  const toggleCheckOff = useCheckOffToggle(summary)
  const { isDoneToday } = summary
  const { id: seed, title, stat } = summary.practice
  const color = colors.stat[stat]
  const progress = useTimedValue(isDoneToday ? 1 : 0, motion.durationMs.ringDraw)
  const faceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.6, 1]) }],
  }))
  const pointsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [{ translateY: -POINTS_RISE * progress.get() }],
  }))

  const overlay = (
    <>
      <View aria-hidden style={styles.layer}>
        <Animated.View style={faceStyle}>
          <RingBlob size={FACE_SIZE} seed={seed} color={stat} icon="check" iconSize={24} />
        </Animated.View>
      </View>
      <View aria-hidden style={styles.layer}>
        <Animated.View style={pointsStyle}>
          <Text variant="labelMd" color={stat} maxFontSizeMultiplier={1.4}>
            {`+${POINTS.checkOff}`}
          </Text>
        </Animated.View>
      </View>
    </>
  )

  return (
    <Pressable
      role="checkbox"
      aria-label={t`Done today: ${title}`}
      aria-checked={isDoneToday}
      pressedOpacity={0.8}
      onPress={toggleCheckOff}
    >
      <RingCanvas size={SIZE} overlay={overlay}>
        {HALO_SIZES.map((size) => (
          <Path
            key={size}
            d={getRing(seed, getFittingRadius(size, 1)).path}
            fill={color}
            fillOpacity={isDoneToday ? 0.18 : 0}
            stroke={color}
            strokeOpacity={isDoneToday ? 0 : 0.3}
          />
        ))}
        <Path
          d={getRing(seed, getFittingRadius(FACE_SIZE, 1.5)).path}
          fill={colors.surface.raised}
          stroke={color}
          strokeWidth={1.5}
        />
        <RingStroke
          ring={getRing(seed, getFittingRadius(SIZE, 1))}
          progress={isDoneToday ? 1 : 0}
          stroke={color}
          strokeWidth={0.6}
        />
      </RingCanvas>
    </Pressable>
  )
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } })

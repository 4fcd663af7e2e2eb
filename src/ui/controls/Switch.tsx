import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { useTimedValue } from '../feedback/useTimedValue'
import { motion } from '../theme/motion'
import { Pressable } from './Pressable'

const TRACK_WIDTH = 51
const THUMB_SIZE = 27
const THUMB_INSET = 2
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET

interface SwitchProps {
  /** The name that a screen reader speaks. */
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  isDisabled?: boolean
}

export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps): ReactElement {
  const offset = useTimedValue(isOn ? THUMB_TRAVEL : 0, motion.durationMs.toggle)
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      haptic="selection"
      pressedOpacity={0.8}
      onPress={() => onChange(!isOn)}
      style={styles.target(isDisabled)}
    >
      <View style={styles.track(isOn)}>
        <Animated.View style={thumbStyle}>
          <View style={styles.thumb} />
        </Animated.View>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  target: (isDisabled: boolean) => ({
    justifyContent: 'center',
    minHeight: theme.componentSize.minTouchTarget,
    opacity: isDisabled ? 0.5 : 1,
  }),
  track: (isOn: boolean) => ({
    alignItems: 'flex-start',
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: theme.cornerRadius.full,
    backgroundColor: isOn ? theme.color.control.accent : theme.color.stroke.control,
  }),
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: theme.cornerRadius.full,
    backgroundColor: theme.color.control.thumb,
    boxShadow: theme.shadow.control,
  },
}))

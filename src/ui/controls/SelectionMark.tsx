import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'
import { useTimedValue } from '../feedback/useTimedValue'
import { motion } from '../theme/motion'
import { useThemeColors } from '../theme/useThemeColors'

interface SelectionMarkProps {
  /** `radio` for one choice, `checkbox` for several, `check` for something done. */
  kind: 'radio' | 'checkbox' | 'check'
  isSelected: boolean
  size?: number
}

/** Only the drawing: the control around it has the role and the state. */
export function SelectionMark({ kind, isSelected, size = 24 }: SelectionMarkProps): ReactElement {
  const colors = useThemeColors()
  const progress = useTimedValue(isSelected ? 1 : 0, motion.durationMs.toggle)
  const fillStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }))
  const cornerRadius = kind === 'checkbox' ? 8 : 12

  return (
    <View aria-hidden style={styles.mark(size, (cornerRadius * size) / 24, isSelected)}>
      <Animated.View style={fillStyle}>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          {kind === 'radio' ? (
            <Circle cx={12} cy={12} r={6.5} fill={colors.control.accent} />
          ) : (
            <>
              <Rect width={24} height={24} rx={cornerRadius} fill={colors.control.accent} />
              <Path
                d="M7 12.4l3.3 3.3L17 8.8"
                fill="none"
                stroke={colors.text.onAccent}
                strokeWidth={2.2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </>
          )}
        </Svg>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  mark: (size: number, borderRadius: number, isSelected: boolean) => ({
    width: size,
    height: size,
    borderRadius,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: theme.strokeWidth.control,
    borderColor: isSelected ? theme.color.control.accent : theme.color.stroke.control,
  }),
}))

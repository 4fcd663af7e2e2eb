import { useState, type ReactElement, type ReactNode } from 'react'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { useTimedValue } from '../feedback/useTimedValue'
import { Spinner } from '../progress/Spinner'
import { Icon, type IconName } from '../text/Icon'
import { Text } from '../text/Text'
import { motion } from '../theme/motion'
import type { ColorName } from '../theme/themes'
import { Pressable } from './Pressable'

type ButtonVariant = 'primary' | 'outline' | 'text' | 'destructive' | 'onInverse'

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  destructive: 'error',
  onInverse: 'onInverseControl',
}

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  icon?: IconName
  /** Replaces `icon` with a custom element, such as a provider's mark. */
  leading?: ReactNode
  isDisabled?: boolean
  /** Shown after the label, with a lock, while the button is disabled: "after one task". */
  disabledHint?: string
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  testID?: string
}

/** Fills the width of its parent. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isDisabled = false,
  disabledHint,
  isLoading = false,
  testID,
}: ButtonProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false)
  const scale = useTimedValue(isPressed ? 0.98 : 1, motion.durationMs.press)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant]
  const hint = isDisabled ? disabledHint : undefined
  const iconName = hint ? 'lock' : icon
  const mark = leading ?? (iconName && <Icon name={iconName} size={hint ? 17 : 20} color={color} />)

  return (
    <Animated.View style={scaleStyle}>
      <Pressable
        role="button"
        aria-label={hint ? `${label}, ${hint}` : label}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        haptic={variant === 'primary' || variant === 'onInverse' ? 'light' : undefined}
        pressedOpacity={variant === 'text' ? 0.6 : 0.88}
        onPress={() => onPress()}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={
          variant === 'text' ? styles.textButton : styles.button(isDisabled ? 'disabled' : variant)
        }
        testID={testID}
      >
        {isLoading ? <Spinner size={20} color={color} /> : mark}
        <Text
          variant={variant === 'text' ? 'labelMd' : 'labelLg'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {hint ? (
          <Text variant="bodySm" color={color} style={styles.label}>
            {hint}
          </Text>
        ) : null}
      </Pressable>
    </Animated.View>
  )
}

const styles = StyleSheet.create((theme) => {
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
  } as const
  const surfaces = {
    primary: { backgroundColor: theme.color.control.primary },
    onInverse: { backgroundColor: theme.color.control.onInverse },
    disabled: { backgroundColor: theme.color.surface.sunken },
    outline: { borderWidth: theme.strokeWidth.divider, borderColor: theme.color.stroke.control },
    destructive: { borderWidth: theme.strokeWidth.divider, borderColor: theme.color.text.error },
  }
  return {
    button: (surface: keyof typeof surfaces) => ({
      ...row,
      ...surfaces[surface],
      minHeight: theme.componentSize.buttonHeight,
      borderRadius: theme.cornerRadius.lg,
    }),
    textButton: { ...row, minHeight: theme.componentSize.textButtonHeight },
    label: { flexShrink: 1 },
  }
})

import type { ReactElement, ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface FieldFrameProps {
  isFocused: boolean
  isInvalid?: boolean
  /** `card` has a shadow, and a border only when it is invalid. */
  appearance?: 'outline' | 'card'
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function FieldFrame({
  isFocused,
  isInvalid = false,
  appearance = 'outline',
  style,
  children,
}: FieldFrameProps): ReactElement {
  const isCard = appearance === 'card'
  const validState = isCard ? 'card' : isFocused ? 'focused' : 'idle'
  return (
    <View style={[styles.frame(isInvalid ? 'invalid' : validState, isCard), style]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create((theme) => {
  const borderColors = {
    idle: theme.color.stroke.control,
    focused: theme.color.control.primary,
    invalid: theme.color.text.error,
    card: theme.color.surface.raised,
  }
  return {
    frame: (state: keyof typeof borderColors, isCard: boolean) => {
      const borderWidth = state === 'idle' ? theme.strokeWidth.divider : theme.strokeWidth.control
      return {
        minHeight: theme.componentSize.fieldHeight,
        paddingHorizontal: (isCard ? theme.space.lg : theme.space.md) - borderWidth,
        borderWidth,
        borderColor: borderColors[state],
        borderRadius: theme.cornerRadius.lg,
        backgroundColor: theme.color.surface.raised,
        ...(isCard && { boxShadow: theme.shadow.card }),
      }
    },
  }
})

import type { ReactElement, ReactNode } from 'react'
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { playHaptic, type HapticName } from '../feedback/playHaptic'

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  haptic?: HapticName
  /** The opacity while pressed. */
  pressedOpacity?: number
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: a button role by default, pressed feedback and an optional haptic. */
export function Pressable({
  haptic,
  pressedOpacity = 0.6,
  style,
  onPress,
  ...props
}: PressableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (haptic) playHaptic(haptic)
    onPress?.(event)
  }

  return (
    <NativePressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && { opacity: pressedOpacity }]}
      {...props}
    />
  )
}

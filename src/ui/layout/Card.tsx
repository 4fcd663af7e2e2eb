import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Pressable } from '../controls/Pressable'

type CardSurface = 'raised' | 'sunken' | 'accent' | 'inverse'

export interface CardProps extends ViewProps {
  surface?: CardSurface
  /** Makes the whole card one button. */
  onPress?: () => void
}

/** A rounded surface with 16 × 20 points of padding. Only `raised` has a shadow. */
export function Card({ surface = 'raised', onPress, style, ...props }: CardProps): ReactElement {
  if (!onPress) return <View style={[styles.card(surface), style]} {...props} />
  return (
    <Pressable
      pressedOpacity={0.8}
      onPress={() => onPress()}
      style={[styles.card(surface), style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create((theme) => ({
  card: (surface: CardSurface) => ({
    paddingVertical: theme.space.md,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.cornerRadius.lg,
    backgroundColor: theme.color.surface[surface],
    ...(surface === 'raised' && { boxShadow: theme.shadow.card }),
  }),
}))

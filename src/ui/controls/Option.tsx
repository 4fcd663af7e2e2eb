import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '../text/Text'
import { Pressable } from './Pressable'
import { SelectionMark } from './SelectionMark'

interface OptionProps {
  kind?: 'radio' | 'checkbox'
  label: string
  description?: string
  isSelected: boolean
  isDisabled?: boolean
  onPress: () => void
  leading?: ReactNode
}

export function Option({
  kind = 'radio',
  label,
  description,
  isSelected,
  isDisabled = false,
  onPress,
  leading,
}: OptionProps): ReactElement {
  return (
    <Pressable
      role={kind}
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      pressedOpacity={0.8}
      onPress={() => onPress()}
      style={styles.option(isSelected, isDisabled)}
    >
      {leading}
      <View style={styles.text}>
        <Text variant={isSelected || description ? 'labelLg' : 'bodyMd'}>{label}</Text>
        {description ? (
          <Text variant="bodySm" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <SelectionMark kind={kind} isSelected={isSelected} />
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  option: (isSelected: boolean, isDisabled: boolean) => {
    const borderWidth = isSelected ? theme.strokeWidth.control : theme.strokeWidth.divider
    return {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.space.sm,
      minHeight: theme.componentSize.optionMinHeight,
      // The padding absorbs the wider border, so that selection moves nothing.
      paddingVertical: theme.space.sm - borderWidth,
      paddingLeft: theme.space.lg - borderWidth,
      paddingRight: theme.space.md - borderWidth,
      borderWidth,
      borderRadius: theme.cornerRadius.lg,
      borderColor: isSelected ? theme.color.control.accent : theme.color.stroke.divider,
      backgroundColor: isSelected ? theme.color.surface.accent : theme.color.surface.raised,
      opacity: isDisabled ? 0.5 : 1,
    }
  },
  text: { flex: 1 },
}))

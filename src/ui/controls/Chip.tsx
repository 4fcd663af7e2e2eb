import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, type IconName } from '../text/Icon'
import { Text } from '../text/Text'
import { Pressable } from './Pressable'

interface ChipProps {
  label: string
  icon?: IconName
  isSelected: boolean
  isDisabled?: boolean
  onPress: () => void
  role?: 'checkbox' | 'radio'
  /** `large` is 56 points high, `medium` 44. */
  size?: 'medium' | 'large'
  style?: StyleProp<ViewStyle>
}

export function Chip({
  label,
  icon,
  isSelected,
  isDisabled = false,
  onPress,
  role = 'checkbox',
  size = 'large',
  style,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      pressedOpacity={0.8}
      onPress={() => onPress()}
      style={[styles.chip(isSelected, isDisabled, size === 'large'), style]}
    >
      {icon && <Icon name={icon} size={20} color={isSelected ? 'onAccent' : 'accent'} />}
      <Text variant="labelMd" color={isSelected ? 'onAccent' : 'primary'} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  chip: (isSelected: boolean, isDisabled: boolean, isLarge: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    minHeight: isLarge ? theme.componentSize.goalChipHeight : theme.componentSize.minTouchTarget,
    paddingHorizontal: theme.space.md - theme.strokeWidth.divider,
    paddingVertical: theme.space.xxs,
    borderRadius: theme.componentSize.goalChipHeight / 2,
    borderWidth: theme.strokeWidth.divider,
    borderColor: isSelected ? theme.color.control.accent : theme.color.stroke.divider,
    backgroundColor: isSelected ? theme.color.control.accent : theme.color.surface.raised,
    opacity: isDisabled ? 0.5 : 1,
  }),
  label: { flexShrink: 1 },
}))

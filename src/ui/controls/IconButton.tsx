import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, type IconName } from '../text/Icon'
import type { ColorName } from '../theme/themes'
import { Pressable } from './Pressable'

type IconButtonVariant = 'plain' | 'outline' | 'primary'

interface IconButtonProps {
  icon: IconName
  /** The name that a screen reader speaks. */
  label: string
  onPress: () => void
  /** `plain` is a bare 44-point target; the others are 52-point circles. */
  variant?: IconButtonVariant
  color?: ColorName
  iconSize?: number
  isDisabled?: boolean
  testID?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'primary',
  iconSize,
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      haptic={variant === 'primary' ? 'light' : undefined}
      onPress={() => onPress()}
      style={
        variant === 'plain'
          ? styles.plain(isDisabled)
          : styles.circle(isDisabled ? 'disabled' : variant)
      }
      testID={testID}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? 'secondary' : color} />
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => {
  const surfaces = {
    primary: { backgroundColor: theme.color.control.primary },
    disabled: { backgroundColor: theme.color.surface.sunken },
    outline: {
      backgroundColor: theme.color.surface.raised,
      borderWidth: theme.strokeWidth.divider,
      borderColor: theme.color.stroke.divider,
    },
  }
  return {
    plain: (isDisabled: boolean) => ({
      alignItems: 'center',
      justifyContent: 'center',
      width: theme.componentSize.minTouchTarget,
      height: theme.componentSize.minTouchTarget,
      opacity: isDisabled ? 0.45 : 1,
    }),
    circle: (surface: keyof typeof surfaces) => ({
      ...surfaces[surface],
      alignItems: 'center',
      justifyContent: 'center',
      width: theme.componentSize.fieldHeight,
      height: theme.componentSize.fieldHeight,
      borderRadius: theme.cornerRadius.full,
    }),
  }
})

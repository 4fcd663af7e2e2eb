import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, type IconName } from '../text/Icon'
import { Text } from '../text/Text'
import type { ColorName } from '../theme/themes'
import { Pressable } from './Pressable'

interface TextLinkProps {
  label: string
  onPress: () => void
  color?: ColorName
  size?: 'small' | 'medium'
  leadingIcon?: IconName
  trailingIcon?: IconName
  /** `link` is for a destination outside the app. */
  role?: 'button' | 'link'
  isDisabled?: boolean
}

/** An inline action with no horizontal padding and a 44-point target. */
export function TextLink({
  label,
  onPress,
  color = 'accent',
  size = 'medium',
  leadingIcon,
  trailingIcon,
  role = 'button',
  isDisabled = false,
}: TextLinkProps): ReactElement {
  const labelColor = isDisabled ? 'secondary' : color
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={labelColor} />}
      <Text
        variant={size === 'small' ? 'labelSm' : 'labelMd'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={labelColor} />}
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xxs,
    minHeight: theme.componentSize.minTouchTarget,
    minWidth: theme.componentSize.minTouchTarget,
  },
  label: { flexShrink: 1 },
}))

import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, type IconName } from '../text/Icon'
import { Text } from '../text/Text'
import type { TextVariant } from '../theme/typography'
import { Pressable } from './Pressable'

interface ListRowProps {
  title: string
  titleVariant?: TextVariant
  description?: string
  icon?: IconName
  /** Replaces `icon` with a custom element, such as a cover. */
  leading?: ReactNode
  /** The current value, shown before the chevron. */
  value?: string
  /** A control at the end of the row, such as a `Switch`. */
  trailing?: ReactNode
  onPress?: () => void
  /** By default, a pressable row has a chevron unless it is destructive or has `trailing`. */
  hasChevron?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
}

export function ListRow({
  title,
  titleVariant = 'bodyMd',
  description,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !isDestructive && !trailing,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} size={20} color={isDestructive ? 'error' : 'secondary'} />)}
      <View style={styles.text}>
        <Text variant={titleVariant} color={isDestructive ? 'error' : 'primary'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="bodySm" color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="secondary" />}
    </>
  )
  if (!onPress) return <View style={styles.row(isDisabled)}>{content}</View>
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row(isDisabled)}
    >
      {content}
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: (isDisabled: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.componentSize.fieldHeight,
    paddingVertical: theme.space.xxs,
    opacity: isDisabled ? 0.5 : 1,
  }),
  text: { flex: 1, paddingVertical: theme.space.xxs },
  value: { maxWidth: '45%', marginRight: -theme.space.xs },
}))

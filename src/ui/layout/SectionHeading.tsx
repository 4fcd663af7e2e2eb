import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, type IconName } from '../text/Icon'
import { Text } from '../text/Text'

interface SectionHeadingProps {
  title: string
  /** `large` is Fraunces 20; `small` is Figtree 15. */
  size?: 'small' | 'large'
  icon?: IconName
  /** A caption at the right: "Ready to open". */
  detail?: string
  /** A control at the right, such as a `TextLink`. */
  action?: ReactNode
}

export function SectionHeading({
  title,
  size = 'large',
  icon,
  detail,
  action,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={18} color="accent" />}
      <Text variant={size === 'large' ? 'titleMd' : 'labelMd'} isHeading style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondary" align="right" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  title: { flex: 1 },
  detail: { maxWidth: '50%' },
}))

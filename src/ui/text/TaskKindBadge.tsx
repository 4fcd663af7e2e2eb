import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon } from './Icon'
import { Text } from './Text'

export function TaskKindBadge({ kind }: { kind: 'reflect' | 'do' }): ReactElement {
  const { t } = useLingui()
  const isDo = kind === 'do'
  const color = isDo ? 'accent' : 'primary'
  return (
    <View style={styles.badge(isDo)}>
      <Icon name={isDo ? 'zap' : 'feather'} size={13} color={color} />
      <Text variant="labelSm" color={color}>
        {isDo ? t`Do` : t`Reflect`}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  badge: (isDo: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xxs,
    minHeight: theme.componentSize.badgeHeight,
    paddingLeft: theme.space.xs,
    paddingRight: 10,
    borderRadius: theme.cornerRadius.full,
    backgroundColor: isDo ? theme.color.surface.accent : theme.color.surface.sunken,
  }),
}))

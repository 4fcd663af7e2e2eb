import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { TextLink } from '../controls/TextLink'
import { useAnnouncement } from '../feedback/useAnnouncement'
import { Icon, type IconName } from '../text/Icon'
import { Text } from '../text/Text'

type NoticeKind = 'info' | 'offline' | 'error'

const DEFAULT_ICONS: Record<NoticeKind, IconName> = {
  info: 'info',
  offline: 'cloud-off',
  error: 'alert-circle',
}

interface NoticeProps {
  /** `error` is red text with no background; the others sit on the sunken surface. */
  kind?: NoticeKind
  /** A bold opening sentence: "You’re offline." */
  title?: string
  message?: string
  /** Replaces the kind's icon; null removes it. */
  icon?: IconName | null
  action?: { label: string; onPress: () => void; icon?: IconName }
}

/** An inline message, which screen readers announce when it appears or changes. */
export function Notice({
  kind = 'info',
  title,
  message,
  icon = DEFAULT_ICONS[kind],
  action,
}: NoticeProps): ReactElement {
  const isError = kind === 'error'
  const color = isError ? 'error' : 'primary'
  useAnnouncement([title, message].filter(Boolean).join(' '))
  return (
    <View style={styles.notice(isError)}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <View style={styles.body}>
        <Text variant="bodySm" color={color} role={isError ? 'alert' : undefined}>
          {title ? (
            <Text variant="labelMd" color={color}>
              {title}
            </Text>
          ) : null}
          {title && message ? ' ' : null}
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextLink label={action.label} trailingIcon={action.icon} onPress={action.onPress} />
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  notice: (isError: boolean) => ({
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: theme.space.sm,
    paddingVertical: isError ? theme.space.xxs : theme.space.sm,
    ...(!isError && {
      paddingHorizontal: theme.space.md,
      borderRadius: theme.cornerRadius.lg,
      backgroundColor: theme.color.surface.sunken,
    }),
  }),
  body: { flex: 1 },
  action: { alignItems: 'flex-start', marginBottom: -theme.space.xs },
}))

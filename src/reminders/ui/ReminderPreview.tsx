import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatTimeOfDay } from '@/intl'
import { Card, Text } from '@/ui'
import type { ReminderText } from '../operations/composeReminderText'

const ICON_SIZE = 38

interface ReminderPreviewProps {
  text: ReminderText
  /** `HH:mm`. */
  time: string
}

/** A reminder, drawn as the notification that it becomes. */
export function ReminderPreview({
  text: { title, body },
  time,
}: ReminderPreviewProps): ReactElement {
  const { t } = useLingui()
  return (
    <Card accessible aria-label={t`Reminder preview: ${title}. ${body}`} style={styles.card}>
      <Image
        accessibilityIgnoresInvertColors
        source={require('../../../assets/app/preview-icon.png')}
        style={styles.icon}
      />
      <View style={styles.content}>
        <View style={styles.header}>
          <Text variant="labelMd" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {formatTimeOfDay(time)}
          </Text>
        </View>
        <Text variant="bodySm">{body}</Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    gap: theme.space.sm,
    paddingVertical: theme.space.sm,
    paddingHorizontal: theme.space.sm,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: theme.cornerRadius.sm },
  content: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: theme.space.xs },
  title: { flex: 1 },
}))

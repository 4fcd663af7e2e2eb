import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/ui'

export function UserMessageRow({ text }: { text: string }): ReactElement {
  const { t } = useLingui()
  return (
    <View style={styles.bubble}>
      <Text variant="readerMd" aria-label={t`You: ${text}`} selectable>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingVertical: theme.space.sm,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.cornerRadius.lg,
    borderBottomRightRadius: theme.space.xxs,
    backgroundColor: theme.color.surface.accent,
  },
}))

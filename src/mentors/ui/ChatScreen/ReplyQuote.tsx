import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { IconButton, Text } from '@/ui'

interface ReplyQuoteProps {
  text: string
  onRemove: () => void
}

/** Shows which earlier message the next one answers. */
export function ReplyQuote({ text, onRemove }: ReplyQuoteProps): ReactElement {
  const { t } = useLingui()
  return (
    <View style={styles.quote}>
      <View style={styles.text}>
        <Text variant="labelSm" color="accent">{t`Replying to`}</Text>
        <Text variant="mentorSm" color="secondary" numberOfLines={2}>
          {text}
        </Text>
      </View>
      <IconButton
        icon="x"
        iconSize={18}
        color="secondary"
        label={t`Stop replying to this message`}
        onPress={onRemove}
      />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.space.sm,
    borderLeftWidth: theme.strokeWidth.progress,
    borderLeftColor: theme.color.control.accent,
  },
  text: { flex: 1 },
}))

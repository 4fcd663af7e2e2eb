import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { HighlightedText, Icon, Pressable } from '@/ui'
import { findMatchRanges } from '@domain/text'

export const ROW_COVER_WIDTH = 40

interface BookRowProps {
  cover: ReactNode
  title: string
  detail: string
  isDetailAccented?: boolean
  /** Highlighted in `title` and `detail`. */
  query?: string
  /** Replaces the chevron. */
  trailing?: ReactNode
  onPress?: () => void
}

export function BookRow({
  cover,
  title,
  detail,
  isDetailAccented = false,
  query = '',
  trailing = <Icon name="chevron-right" size={20} color="secondary" />,
  onPress,
}: BookRowProps): ReactElement {
  const content = (
    <>
      {cover}
      <View style={styles.text}>
        <HighlightedText variant="titleSm" text={title} ranges={findMatchRanges(title, query)} />
        <HighlightedText
          variant={isDetailAccented ? 'labelSm' : 'bodySm'}
          color={isDetailAccented ? 'accent' : 'secondary'}
          text={detail}
          ranges={findMatchRanges(detail, query)}
        />
      </View>
    </>
  )

  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing}
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  text: { flex: 1 },
}))

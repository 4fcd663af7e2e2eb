import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatRelativeDay } from '@/intl'
import { HighlightedText, Pressable, Text } from '@/ui'
import type { JournalEntry } from '../operations/getJournalEntries'
import { getSearchExcerpt } from '../operations/getSearchExcerpt'
import { GroupIcon } from './GroupIcon'

interface SearchResultRowProps {
  entry: JournalEntry
  searchQuery: string
  currentDate: string
  onPress: (entry: JournalEntry) => void
}

export function SearchResultRow({
  entry,
  searchQuery,
  currentDate,
  onPress,
}: SearchResultRowProps): ReactElement {
  const { t } = useLingui()
  const { note, book, chapter, taskKind, title } = entry
  const excerpt = getSearchExcerpt(note.text, searchQuery)
  const chapterOrder = chapter?.order ?? 0
  const kindNames = { do: t`Do`, reflect: t`Reflect` }
  const caption = [
    chapter && t`Chapter ${chapterOrder}`,
    taskKind ? kindNames[taskKind] : title,
    note.dayId && t`Seal note`,
    formatRelativeDay(note.date, currentDate),
  ]
    .filter(Boolean)
    .join(' · ')

  return (
    <Pressable
      role="button"
      aria-label={[excerpt.text, book?.title, caption].filter(Boolean).join(', ')}
      onPress={() => onPress(entry)}
      style={styles.row}
    >
      <GroupIcon book={book} isSeal={note.dayId !== null} width={40} />
      <View style={styles.text}>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        <HighlightedText variant="readerMd" isTinted {...excerpt} />
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.space.md, paddingVertical: theme.space.md },
  text: { flex: 1, gap: theme.space.xxs },
}))

import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Divider, space, Text } from '@/ui'
import type { JournalEntry } from '../operations/getJournalEntries'
import { NoteActionsSheet } from './NoteActionsSheet'
import { NoteRow } from './NoteRow'
import type { JournalEntries } from './useJournalEntries'

const LIST_STYLE = { paddingHorizontal: space.screenGutter }

function ChapterHeading({ order, title }: NonNullable<JournalEntry['chapter']>): ReactElement {
  return (
    <View style={styles.chapter}>
      <Text variant="titleMd" isHeading>
        <Text variant="titleMd" color="accent">{`${order}  `}</Text>
        {title}
      </Text>
      <Divider isStrong />
    </View>
  )
}

interface NoteListProps {
  journal: JournalEntries
  /** Scrolls with the notes. */
  header: ReactElement
  emptyMessage: string
  /** Pass false when the screen already names what every note is about. */
  hasTitles?: boolean
}

/** Notes beside their replies, under their chapters. It has the screen's gutters. */
export function NoteList({
  journal: { entries, currentDate, listProps },
  header,
  emptyMessage,
  hasTitles = true,
}: NoteListProps): ReactElement {
  const [selectedEntry, setSelectedEntry] = useState<JournalEntry | null>(null)

  function renderEntry({ item, index }: { item: JournalEntry; index: number }): ReactElement {
    const { chapter } = item
    const startsChapter = chapter !== null && chapter.order !== entries[index - 1]?.chapter?.order
    return (
      <View>
        {startsChapter ? <ChapterHeading {...chapter} /> : index > 0 && <Divider />}
        <NoteRow
          entry={item}
          currentDate={currentDate}
          hasTitle={hasTitles}
          onOpenActions={setSelectedEntry}
        />
      </View>
    )
  }

  return (
    <>
      <FlashList
        {...listProps}
        contentContainerStyle={LIST_STYLE}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text variant="bodySm" color="secondary" style={styles.emptyMessage}>
            {emptyMessage}
          </Text>
        }
      />
      <NoteActionsSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  chapter: { gap: theme.space.xs, paddingTop: theme.space.sm },
  emptyMessage: { paddingVertical: theme.space.md },
}))

import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useSession } from '@/session'
import { Divider, space, Text, useAnnouncement } from '@/ui'
import { searchResultCountQuery } from '../operations/countSearchResults'
import type { JournalEntry } from '../operations/getJournalEntries'
import { NoteActionsSheet } from './NoteActionsSheet'
import { SearchResultRow } from './SearchResultRow'
import { useJournalEntries } from './useJournalEntries'

const LIST_STYLE = { paddingHorizontal: space.screenGutter }

function ResultCount({ noteCount }: { noteCount: number }): ReactElement {
  const { t } = useLingui()
  const label =
    noteCount > 0 ? plural(noteCount, { one: '# note', other: '# notes' }) : t`No notes match`
  useAnnouncement(label)
  return (
    <View style={styles.count}>
      <Text variant="labelMd" isHeading>
        {label}
      </Text>
      {noteCount <= 0 && (
        <Text variant="bodySm" color="secondary">
          {t`A note has to hold every word you type. Try fewer words, or only the start of one.`}
        </Text>
      )}
    </View>
  )
}

function ResultSeparator(): ReactElement {
  return <Divider />
}

export function SearchResults({ searchQuery }: { searchQuery: string }): ReactNode {
  const session = useSession()
  const journal = useJournalEntries({ searchQuery })
  const { data: resultCount } = useQuery({
    ...searchResultCountQuery(session, searchQuery),
    placeholderData: keepPreviousData,
  })
  const listRef = useRef<FlashListRef<JournalEntry>>(null)
  const [selectedEntry, setSelectedEntry] = useState<JournalEntry | null>(null)

  useEffect(() => listRef.current?.scrollToTop(), [searchQuery])

  if (!journal || resultCount === undefined) return null
  return (
    <>
      <FlashList
        {...journal.listProps}
        ref={listRef}
        contentContainerStyle={LIST_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<ResultCount noteCount={resultCount - journal.hiddenCount} />}
        ItemSeparatorComponent={ResultSeparator}
        renderItem={({ item }) => (
          <SearchResultRow
            entry={item}
            searchQuery={searchQuery}
            currentDate={journal.currentDate}
            onPress={setSelectedEntry}
          />
        )}
      />
      <NoteActionsSheet entry={selectedEntry} hasReply onClose={() => setSelectedEntry(null)} />
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  count: { gap: theme.space.xxs, paddingTop: theme.space.sm },
}))

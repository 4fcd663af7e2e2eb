import { useIsFocused } from '@react-navigation/native'
import type { FlashListProps } from '@shopify/flash-list'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useSession } from '@/session'
import { currentDateQuery } from '../operations/currentDateQuery'
import { useHiddenNoteVersions } from '../operations/deleteNoteWithUndo'
import type { JournalEntry } from '../operations/getJournalEntries'
import { journalEntriesQuery, MAX_PAGE_COUNT } from '../operations/listJournalEntries'
import type { NoteFilter } from '../operations/noteFilters'

export interface JournalEntries {
  entries: JournalEntry[]
  /** The number of loaded entries that `entries` leaves out because the user deleted them. */
  hiddenCount: number
  currentDate: string
  /** Spread these on the list that shows `entries`. */
  listProps: Omit<FlashListProps<JournalEntry>, 'renderItem'>
}

/** Returns null until the first page is read. A screen in the background refreshes on focus. */
export function useJournalEntries(filter: NoteFilter): JournalEntries | null {
  const session = useSession()
  const isFocused = useIsFocused()
  const hiddenVersions = useHiddenNoteVersions()
  const { data: currentDate } = useQuery(currentDateQuery(session))
  const { data, hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage } = useInfiniteQuery(
    {
      ...journalEntriesQuery(session, filter),
      // `subscribed: false` would let a change evict the pages, and the scroll position with them.
      enabled: isFocused,
      placeholderData: 'searchQuery' in filter ? keepPreviousData : undefined,
    },
  )
  if (!data || !currentDate) return null

  const loadedEntries = data.pages.flatMap((page) => page.items)
  const entries = loadedEntries.filter(({ note }) => !hiddenVersions.includes(note.version))
  return {
    entries,
    hiddenCount: loadedEntries.length - entries.length,
    currentDate,
    listProps: {
      data: entries,
      keyExtractor: ({ note }) => note.id,
      // Only dropped pages need it. Otherwise it would keep a new note above the visible area.
      maintainVisibleContentPosition: { disabled: data.pages.length < MAX_PAGE_COUNT },
      onStartReachedThreshold: 1,
      onEndReachedThreshold: 1,
      onStartReached() {
        if (isFocused && hasPreviousPage) void fetchPreviousPage({ cancelRefetch: false })
      },
      onEndReached() {
        if (isFocused && hasNextPage) void fetchNextPage({ cancelRefetch: false })
      },
    },
  }
}

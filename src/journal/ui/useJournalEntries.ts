import { useIsFocused } from '@react-navigation/native'
import type { FlashListProps } from '@shopify/flash-list'
import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useSession } from '@/session'
import { currentDateQuery } from '../operations/currentDateQuery'
import { useHiddenNoteVersions } from '../operations/deleteNoteWithUndo'
import type { JournalEntry } from '../operations/getJournalEntries'
import { journalPageQuery } from '../operations/listJournalEntries'
import type { NoteFilter } from '../operations/noteFilters'
import { type Page, PAGE_SIZE } from '../operations/pagination'

export interface JournalEntries {
  entries: JournalEntry[]
  /** The number of loaded entries that `entries` leaves out because the user deleted them. */
  hiddenCount: number
  currentDate: string
  /** Spread these on the list that shows `entries`. */
  listProps: Omit<FlashListProps<JournalEntry>, 'renderItem'>
}

interface ScrollState {
  pageCount: number
  visiblePageIndex: number
}

const INITIAL_SCROLL_STATE: ScrollState = { pageCount: 1, visiblePageIndex: 0 }

/** Returns state that starts again whenever `filter` changes. */
function useScrollState(filter: NoteFilter): [ScrollState, (update: Partial<ScrollState>) => void] {
  const filterKey = JSON.stringify(filter)
  const [state, setState] = useState({ ...INITIAL_SCROLL_STATE, filterKey })
  const isCurrent = state.filterKey === filterKey
  if (!isCurrent) setState({ ...INITIAL_SCROLL_STATE, filterKey })
  return [
    isCurrent ? state : INITIAL_SCROLL_STATE,
    (update) => setState((previousState) => ({ ...previousState, ...update })),
  ]
}

/**
 * Each page is its own query, so a change reads only the pages around the visible one, and none
 * while the screen is in the background. An infinite query would read them all, and its `maxPages`
 * loses the scroll position: FlashList restores that only when the number of items changes.
 */
function usePages(
  filter: NoteFilter,
  { pageCount, visiblePageIndex }: ScrollState,
): (Page<JournalEntry> | undefined)[] {
  const session = useSession()
  const isFocused = useIsFocused()

  function getOptions(pageIndex: number): ReturnType<typeof journalPageQuery> {
    const isNeeded = Math.abs(pageIndex - visiblePageIndex) <= 1 || pageIndex === pageCount - 1
    // `subscribed: false` would let a change evict the page.
    return { ...journalPageQuery(session, filter, pageIndex), enabled: isFocused && isNeeded }
  }

  const { data: firstPage } = useQuery({
    ...getOptions(0),
    placeholderData: 'searchQuery' in filter ? keepPreviousData : undefined,
  })
  const laterPages = useQueries({
    queries: Array.from({ length: pageCount - 1 }, (_, index) => getOptions(index + 1)),
    combine: (results) => results.map((result) => result.data),
  })
  return [firstPage].concat(laterPages)
}

/** Returns null until the first page is read. */
export function useJournalEntries(filter: NoteFilter): JournalEntries | null {
  const hiddenVersions = useHiddenNoteVersions()
  const { data: currentDate } = useQuery(currentDateQuery(useSession()))
  const [scrollState, updateScrollState] = useScrollState(filter)
  const pages = usePages(filter, scrollState)
  if (!pages[0] || !currentDate) return null

  // A page that has not refreshed yet can repeat a note of its neighbour.
  const entriesById = new Map(
    pages.flatMap((page) => page?.items ?? []).map((entry) => [entry.note.id, entry]),
  )
  const entries = [...entriesById.values()].filter(
    ({ note }) => !hiddenVersions.includes(note.version),
  )
  return {
    entries,
    hiddenCount: entriesById.size - entries.length,
    currentDate,
    listProps: {
      data: entries,
      keyExtractor: ({ note }) => note.id,
      // On the first page it would keep a new note above the visible area.
      maintainVisibleContentPosition: { disabled: scrollState.visiblePageIndex === 0 },
      onViewableItemsChanged({ viewableItems }) {
        const entryIndex = viewableItems[0]?.index
        if (typeof entryIndex !== 'number') return
        const visiblePageIndex = Math.floor(entryIndex / PAGE_SIZE)
        if (visiblePageIndex !== scrollState.visiblePageIndex) {
          updateScrollState({ visiblePageIndex })
        }
      },
      onEndReachedThreshold: 1,
      onEndReached() {
        if (pages.at(-1)?.hasNextPage) updateScrollState({ pageCount: pages.length + 1 })
      },
    },
  }
}

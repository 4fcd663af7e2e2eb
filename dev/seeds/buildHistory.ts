import { CATALOG_BOOKS, createGeneratedBook, findCatalogBook } from '@domain/books'
import bookIndex from '@domain/books/data/bookIndex.json'
import { addDays, getEffectiveDate } from '@domain/calendar'
import { getLibrary, type StoredRecord } from '@domain/records'
import { getRecordPath, type RecordDocument } from '@functions/store'
import { createMemoryStore, type MemoryStore } from '../fakes/createMemoryStore'
import { createSimulatedUser } from './createSimulatedUser'
import { simulateDay } from './simulateDay'
import { type SeedBook, startBook } from './startBook'

const MORNING_TIME = '07:30'

export interface HistoryShape {
  /** The number of days before the last morning. A day writes about three notes. */
  dayCount: number
  /** The catalog books to read first. The rest of the catalog follows, then the book index. */
  bookIds?: string[]
  /** The days without any activity. The first day has index 0. */
  missedDayIndexes?: number[]
  practiceCount?: number
}

export interface HistoryOptions extends HistoryShape {
  userId: string
  /** The history ends on the morning of this instant's effective date, with its tasks open. */
  endTime: Date
  timeZone: string
  /** Receives the account. By default, a new store. */
  store?: MemoryStore
}

export interface History {
  store: MemoryStore
  records: StoredRecord[]
}

function* listBooks(bookIds: string[]): Generator<SeedBook, never> {
  yield* bookIds.flatMap((id) => findCatalogBook(id) ?? [])
  yield* CATALOG_BOOKS.filter((book) => !bookIds.includes(book.id))
  // The fake model knows only indexed books, and ten years outlast them, so they repeat.
  for (let readingCount = 1; ; readingCount++) {
    for (const { title, author } of bookIndex) {
      const book = createGeneratedBook(title, author)
      yield readingCount === 1 ? book : { ...book, id: `${book.id}-${readingCount}` }
    }
  }
}

/** Builds a daily reader's account by running the real callables and commands, day by day. */
export async function buildHistory({
  dayCount,
  bookIds = [],
  missedDayIndexes = [],
  practiceCount = 3,
  userId,
  endTime,
  timeZone,
  store = createMemoryStore(),
}: HistoryOptions): Promise<History> {
  const user = createSimulatedUser({ store, userId, timeZone, endTime })
  const books = listBooks(bookIds)
  const firstDate = addDays(getEffectiveDate(endTime, timeZone), -dayCount)

  user.setTime(firstDate, MORNING_TIME)
  await user.call('createAccount', {
    age: 34,
    goals: ['stoicism', 'habits', 'focus'],
    aiConsent: true,
    timeZone,
  })

  for (let dayIndex = 0; dayIndex <= dayCount; dayIndex++) {
    if (missedDayIndexes.includes(dayIndex)) continue
    const date = addDays(firstDate, dayIndex)
    user.setTime(date, MORNING_TIME)
    const { activePlanIds } = await getLibrary(user.readRecords())
    if (activePlanIds.length === 0) await startBook(user, books.next().value, date)
    if (dayIndex < dayCount) await simulateDay({ user, date, dayIndex, practiceCount })
  }

  const documents = store.listDocuments(getRecordPath(userId, ''))
  return { store, records: documents.map(([, document]) => (document as RecordDocument).record) }
}

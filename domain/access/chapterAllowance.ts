import { countDaysBetween, getLaterDate, getLocalDate, type Moment } from '../calendar'
import { getDay, getLibrary, getUser, type Library, type RecordSet } from '../records'
import { hasPaidAccess } from './paidAccess'

export const MAX_TWO_CHAPTER_DAYS = 3

const WINDOW_DAYS = 7

export interface ChapterAllowance {
  /** The date whose allowance another chapter would use. */
  allowanceDate: string
  isSecondChapter: boolean
  remainingTwoChapterDayCount: number
  refusal: 'day-sealed' | 'chapter-limit-free' | 'chapter-limit-paid' | null
}

function countRemainingTwoChapterDays(library: Library, date: string): number {
  const usedDates = library.secondChapterDates.filter(
    (usedDate) => countDaysBetween(usedDate, date) < WINDOW_DAYS,
  )
  return MAX_TWO_CHAPTER_DAYS - usedDates.length
}

/** Judges opening one more chapter on `allowanceDate`, with the access held at `timestamp`. */
export async function getAllowanceOnDate(
  records: RecordSet,
  allowanceDate: string,
  timestamp: Date,
): Promise<ChapterAllowance> {
  const library = await getLibrary(records)
  const day = await getDay(records, allowanceDate)
  const isPaid = hasPaidAccess(await getUser(records), timestamp)
  const remainingTwoChapterDayCount = countRemainingTwoChapterDays(library, allowanceDate)
  const maxChapterCount = isPaid && remainingTwoChapterDayCount > 0 ? 2 : 1
  const isBackdated = library.lastChapterDate !== null && allowanceDate < library.lastChapterDate
  const isOverLimit = isBackdated || day.chapterIds.length >= maxChapterCount
  const limitRefusal = isPaid ? 'chapter-limit-paid' : 'chapter-limit-free'

  return {
    allowanceDate,
    isSecondChapter: day.chapterIds.length > 0,
    remainingTwoChapterDayCount,
    refusal: isOverLimit ? limitRefusal : null,
  }
}

/**
 * Judges opening a chapter at `moment`, on the effective date `date`. From 00:00 to 04:59 the
 * chapter counts on `date` if that has no chapter yet, and otherwise on the new local date.
 */
export async function getChapterAllowance(
  records: RecordSet,
  date: string,
  moment: Moment,
): Promise<ChapterAllowance> {
  const day = await getDay(records, date)
  const localDate = getLocalDate(moment.timestamp, moment.timeZone)
  const allowanceDate = day.chapterIds.length === 0 ? date : getLaterDate(date, localDate)
  const allowance = await getAllowanceOnDate(records, allowanceDate, moment.timestamp)
  return day.sealed ? { ...allowance, refusal: 'day-sealed' } : allowance
}

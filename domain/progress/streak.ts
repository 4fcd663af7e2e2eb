import { addDateToRanges, addDays, countDaysBetween, includesDate } from '../calendar'
import type { Streak } from '../records'

export const RESCUE_INTERVAL_DAYS = 30

const DATE_LINE_OFFSET_MINUTES = 12 * 60

export interface StreakStatus {
  /** Includes the days before `rescuableDate` while the streak is at risk. */
  current: number
  best: number
  sealedDayCount: number
  lastSealedDate: string | null
  /** Yesterday, when it is a single missed date that can be rescued. The streak is then at risk. */
  rescuableDate: string | null
  /** The first date on which another rescue is allowed, or null when one is allowed now. */
  nextRescueDate: string | null
}

export type DateStatus = 'sealed' | 'rescued' | 'unsealed'

/** Adds the date before `date` to `dateLineDates` if the user skipped it by crossing the date line. */
function bridgeDateLine(streak: Streak, date: string, utcOffsetMinutes: number): Streak {
  const hasCrossed =
    streak.sealedRanges.at(-1)?.last === addDays(date, -2) &&
    utcOffsetMinutes - streak.lastSealUtcOffsetMinutes >= DATE_LINE_OFFSET_MINUTES
  if (!hasCrossed) return streak
  return { ...streak, dateLineDates: [...streak.dateLineDates, addDays(date, -1)] }
}

export function addSealedDate(streak: Streak, date: string, utcOffsetMinutes: number): Streak {
  const sealedRanges = addDateToRanges(streak.sealedRanges, date)
  const isLatest = sealedRanges.at(-1)?.last === date
  return {
    ...bridgeDateLine(streak, date, utcOffsetMinutes),
    sealedRanges,
    // A seal that arrives after its date was rescued gives the rescue back.
    rescuedDates: streak.rescuedDates.filter((rescuedDate) => rescuedDate !== date),
    lastSealUtcOffsetMinutes: isLatest ? utcOffsetMinutes : streak.lastSealUtcOffsetMinutes,
  }
}

/** Whether `date` is an unbridged miss after a sealed date, 30 days from every other rescue. */
export function canRescueDate(streak: Streak, date: string): boolean {
  return (
    !includesDate(streak.sealedRanges, date) &&
    includesDate(streak.sealedRanges, addDays(date, -1)) &&
    !streak.dateLineDates.includes(date) &&
    streak.rescuedDates.every(
      (rescuedDate) => Math.abs(countDaysBetween(rescuedDate, date)) >= RESCUE_INTERVAL_DAYS,
    )
  )
}

export function getDateStatus(streak: Streak, date: string): DateStatus {
  if (includesDate(streak.sealedRanges, date)) return 'sealed'
  return streak.rescuedDates.includes(date) ? 'rescued' : 'unsealed'
}

interface RunLengths {
  current: number
  best: number
  total: number
}

/** A bridged date joins the sealed dates on both sides of it and adds nothing. */
function measureRuns(streak: Streak, bridgedDates: string[], date: string): RunLengths {
  const lastDatesBeforeBridges = new Set(bridgedDates.map((bridged) => addDays(bridged, -1)))
  const lengths = { current: 0, best: 0, total: 0 }
  let lastSealedDate: string | null = null

  function continuesTo(nextDate: string): boolean {
    if (lastSealedDate === null) return false
    const maxGap = lastDatesBeforeBridges.has(lastSealedDate) ? 2 : 1
    return countDaysBetween(lastSealedDate, nextDate) <= maxGap
  }

  for (const range of streak.sealedRanges) {
    const dayCount = countDaysBetween(range.first, range.last) + 1
    lengths.current = (continuesTo(range.first) ? lengths.current : 0) + dayCount
    lengths.best = Math.max(lengths.best, lengths.current)
    lengths.total += dayCount
    lastSealedDate = range.last
  }
  return continuesTo(date) ? lengths : { ...lengths, current: 0 }
}

/** Derives the streak as it stands on the effective date `date`. A lapse needs no write. */
export function getStreakStatus(
  storedStreak: Streak,
  date: string,
  utcOffsetMinutes: number,
): StreakStatus {
  const streak = bridgeDateLine(storedStreak, date, utcOffsetMinutes)
  const bridgedDates = [...streak.rescuedDates, ...streak.dateLineDates]
  const lengths = measureRuns(streak, bridgedDates, date)

  const yesterday = addDays(date, -1)
  const isAtRisk = canRescueDate(streak, yesterday)
  const lastRescuedDate = streak.rescuedDates.at(-1)
  // A rescue happens on the day after the rescued date.
  const nextRescueDate = lastRescuedDate && addDays(lastRescuedDate, RESCUE_INTERVAL_DAYS + 1)

  return {
    current: isAtRisk
      ? measureRuns(streak, [...bridgedDates, yesterday], date).current
      : lengths.current,
    best: lengths.best,
    sealedDayCount: lengths.total,
    lastSealedDate: streak.sealedRanges.at(-1)?.last ?? null,
    rescuableDate: isAtRisk ? yesterday : null,
    nextRescueDate: nextRescueDate && nextRescueDate > date ? nextRescueDate : null,
  }
}

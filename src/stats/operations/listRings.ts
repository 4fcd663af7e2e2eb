import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { countDaysBetween, getLatestDates } from '@domain/calendar'
import { getDay, getDayId, getStreak, type Stat, type StatPoints, STATS } from '@domain/records'
import { findDayQuote } from '@domain/today'

const MAX_RING_COUNT = 30

export interface HistoryRing {
  /** 1 for the first day that the user ever sealed. */
  ordinal: number
  date: string
  points: StatPoints
  /** The stat that grew most; on a tie, the earlier one in `STATS`. */
  leadingStat: Stat
  quote: string | null
}

function getLeadingStat(points: StatPoints): Stat {
  return STATS.reduce((leader, stat) => (points[stat] > points[leader] ? stat : leader))
}

/** Returns the latest sealed days, oldest first. */
export async function listRings({ records }: LocalReader): Promise<HistoryRing[]> {
  const { sealedRanges } = await getStreak(records)
  const sealedDayCount = sealedRanges.reduce(
    (count, { first, last }) => count + countDaysBetween(first, last) + 1,
    0,
  )
  const dates = getLatestDates(sealedRanges, MAX_RING_COUNT)
  await records.preload(dates.map(getDayId))
  const days = await Promise.all(dates.map((date) => getDay(records, date)))
  await records.preload(days.flatMap((day) => day.taskNoteIds.concat(day.sealNoteId ?? [])))

  return Promise.all(
    days.map(async (day, index) => {
      const note = await findDayQuote(records, day)
      return {
        ordinal: sealedDayCount - days.length + index + 1,
        date: day.date,
        points: day.points,
        leadingStat: getLeadingStat(day.points),
        quote: note?.text ?? null,
      }
    }),
  )
}

export function ringsQuery(session: Session): UseQueryOptions<HistoryRing[]> {
  return queryOptions<HistoryRing[]>({
    queryKey: ['rings'],
    queryFn: () => readLocal(session, listRings),
    meta: { recordTypes: ['streak', 'day', 'note'] },
  })
}

import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getStreakSummary, type StreakSummary } from '@/streak'
import { addDays, isEvening } from '@domain/calendar'
import { type Day, getDay } from '@domain/records'
import { getNextChapters, type PlanChapter } from '@domain/today'
import { getSealResponse, type SealResponse } from './getSealResponse'

export interface SealSummary {
  day: Day
  /** True when `day` is yesterday, whose seal schedules nothing. */
  isLate: boolean
  isEvening: boolean
  /** The chapters that the seal could schedule, the default first. */
  nextChapters: PlanChapter[]
  response: SealResponse
  streak: StreakSummary
}

export async function getSealSummary(reader: LocalReader, date: string): Promise<SealSummary> {
  const { records, moment } = reader
  const day = await getDay(records, date)
  const nextDay = await getDay(records, addDays(date, 1))
  const isLate = date < reader.date
  const canSchedule = !isLate && nextDay.chapterIds.length === 0
  const response = await getSealResponse(records, day)
  return {
    day,
    isLate,
    isEvening: isEvening(moment.timestamp, moment.timeZone),
    nextChapters: canSchedule ? await getNextChapters(records) : [],
    // The server writes a question only for the current date.
    response:
      isLate && response.status === 'question' ? { ...response, isPending: false } : response,
    streak: await getStreakSummary(reader),
  }
}

export function sealSummaryQuery(session: Session, date: string): UseQueryOptions<SealSummary> {
  return queryOptions<SealSummary>({
    queryKey: ['sealSummary', date],
    queryFn: () => readLocal(session, (reader) => getSealSummary(reader, date)),
  })
}

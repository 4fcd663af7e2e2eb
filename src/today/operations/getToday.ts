import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type Connection, listRecords } from '@/data'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getStreakSummary, type StreakSummary } from '@/streak'
import { getChapterAllowance } from '@domain/access'
import { addDays, getLocalTime, isEvening, type Moment } from '@domain/calendar'
import {
  getDay,
  getLibrary,
  type Plan,
  type RecordSet,
  type StatPoints,
  type Task,
} from '@domain/records'
import {
  type Agenda,
  canSealDay,
  findDayQuote,
  findMorningLine,
  getAgenda,
  type MentorLine,
} from '@domain/today'
import { getEarnedPoints } from './getEarnedPoints'
import { getSealResponse, type SealResponse } from './getSealResponse'

export interface MorningBanner {
  quote: string | null
  /** False when `quote` is from a task note, which may have been written at any time of day. */
  isSealNote: boolean
  mentorLine: MentorLine | null
}

export interface Today {
  agenda: Agenda
  banner: MorningBanner | null
  canOpenChapter: boolean
  canSeal: boolean
  completions: { task: Task; points: StatPoints }[]
  hasActiveBook: boolean
  /** The book that the user last started or worked on. Set only when none is active. */
  latestPlan: Plan | null
  partOfDay: 'morning' | 'afternoon' | 'evening'
  sealResponse: SealResponse
  streak: StreakSummary
}

function getPartOfDay({ timestamp, timeZone }: Moment): Today['partOfDay'] {
  if (isEvening(timestamp, timeZone)) return 'evening'
  return getLocalTime(timestamp, timeZone) < '12:00' ? 'morning' : 'afternoon'
}

async function findMorningBanner(records: RecordSet, date: string): Promise<MorningBanner | null> {
  const yesterday = await getDay(records, addDays(date, -1))
  if (!yesterday.sealed) return null
  const note = await findDayQuote(records, yesterday)
  const mentorLine = await findMorningLine(records, yesterday)
  if (!note && !mentorLine) return null
  return { quote: note?.text ?? null, isSealNote: Boolean(note?.dayId), mentorLine }
}

async function findLatestPlan(connection: Connection): Promise<Plan | null> {
  const [plan] = await listRecords(connection, 'plan', 1)
  return plan ?? null
}

export async function getToday(reader: LocalReader): Promise<Today> {
  const { connection, records, date, moment } = reader
  const agenda = await getAgenda(records, date)
  const completions: Today['completions'] = []
  for (const task of agenda.completedTasks) {
    completions.push({ task, points: await getEarnedPoints(records, task) })
  }
  const hasActiveBook = (await getLibrary(records)).activePlanIds.length > 0

  return {
    agenda,
    banner: await findMorningBanner(records, date),
    canOpenChapter: (await getChapterAllowance(records, date, moment)).refusal === null,
    canSeal: await canSealDay(records, agenda.day, moment.timestamp),
    completions,
    hasActiveBook,
    latestPlan: hasActiveBook ? null : await findLatestPlan(connection),
    partOfDay: getPartOfDay(moment),
    sealResponse: await getSealResponse(records, agenda.day),
    streak: await getStreakSummary(reader),
  }
}

export function todayQuery(session: Session): UseQueryOptions<Today> {
  return queryOptions<Today>({ queryKey: ['today'], queryFn: () => readLocal(session, getToday) })
}

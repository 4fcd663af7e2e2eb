import type { LocalReader } from '@/session'
import { addDays, getEffectiveDate, getUtcOffsetMinutes } from '@domain/calendar'
import { getStreakStatus, type StreakStatus } from '@domain/progress'
import { getDay, getStreak, getUser, type Streak } from '@domain/records'
import { canSealDay } from '@domain/today'

export interface StreakSummary extends StreakStatus {
  /** The effective date. */
  date: string
  /** The account's first effective date. Earlier dates are not misses. */
  firstDate: string
  streak: Streak
  /** Yesterday, when the user did its work and forgot to seal it. Sealing uses no rescue. */
  lateSealDate: string | null
}

export async function getStreakSummary(reader: LocalReader): Promise<StreakSummary> {
  const { records, date, moment } = reader
  const streak = await getStreak(records)
  const yesterday = await getDay(records, addDays(date, -1))
  const canSealYesterday =
    !yesterday.sealed && (await canSealDay(records, yesterday, moment.timestamp))
  return {
    ...getStreakStatus(streak, date, getUtcOffsetMinutes(moment.timestamp, moment.timeZone)),
    date,
    firstDate: getEffectiveDate(new Date((await getUser(records)).createdAt), moment.timeZone),
    streak,
    lateSealDate: canSealYesterday ? yesterday.date : null,
  }
}

import { addDays, getEffectiveDate, getLaterDate, getUtcOffsetMinutes } from '../../calendar'
import { AppError } from '../../errors'
import { addSealedDate, canRescueDate, getDateStatus, POINTS } from '../../progress'
import { getDay, getStreak, getUser } from '../../records'
import { canSealDay } from '../../today'
import type { Payload } from '../command'
import type { CommandContext } from '../CommandContext'
import { grantAward } from './awards'
import { scheduleChapter } from './chapters'
import { assertValidDate } from './dates'

/** The seal stands even if its chapter is refused. */
async function tryScheduleChapter(
  context: CommandContext,
  chapterId: string,
  date: string,
): Promise<void> {
  try {
    await context.records.runAtomically((records) =>
      scheduleChapter({ ...context, records }, chapterId, date),
    )
  } catch (error) {
    if (!(error instanceof AppError)) throw error
  }
}

/**
 * Whether the seal waited in an outbox until its date had ended. The device has checked its tasks.
 * A conflict with another device may have voided them since, too late for the user to do another.
 */
function isDelayedSeal({ occurredAt, now, timeZone }: CommandContext, date: string): boolean {
  const actionDate = getLaterDate(date, getEffectiveDate(occurredAt, timeZone))
  return actionDate < getEffectiveDate(now, timeZone)
}

export async function sealDay(
  context: CommandContext,
  { date, nextChapterId }: Payload<'sealDay'>,
): Promise<void> {
  const { records, occurredAt, timeZone } = context
  await assertValidDate(context, date)
  const day = await getDay(records, date)
  if (day.sealed) return
  if (!(await canSealDay(records, day, occurredAt)) && !isDelayedSeal(context, date)) {
    throw new AppError('day-incomplete', `Date ${date} has no completed task`)
  }

  const user = await getUser(records)
  records.put({
    ...day,
    sealed: true,
    sealedAt: occurredAt.toISOString(),
    aiSettingVersion: user.aiRepliesEnabled ? user.aiSettingVersion : null,
  })
  const utcOffsetMinutes = getUtcOffsetMinutes(occurredAt, timeZone)
  records.put(addSealedDate(await getStreak(records), date, utcOffsetMinutes))
  await grantAward(records, { id: `award:seal:${date}`, date, stat: 'spirit', points: POINTS.seal })

  const isLate = date < getEffectiveDate(occurredAt, timeZone)
  if (nextChapterId && !isLate) await tryScheduleChapter(context, nextChapterId, addDays(date, 1))
}

export async function rescueStreak(
  context: CommandContext,
  { missedDate }: Payload<'rescueStreak'>,
): Promise<void> {
  const { records, occurredAt, timeZone } = context
  const streak = await getStreak(records)
  if (getDateStatus(streak, missedDate) !== 'unsealed') return

  const offerDate = addDays(missedDate, 1)
  await assertValidDate(context, offerDate)
  if (offerDate < getEffectiveDate(occurredAt, timeZone) || !canRescueDate(streak, missedDate)) {
    throw new AppError('rescue-unavailable', `Date ${missedDate} cannot be rescued`)
  }
  records.put({ ...streak, rescuedDates: [...streak.rescuedDates, missedDate].sort() })
}

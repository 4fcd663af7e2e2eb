import { getLaterDate } from '../../calendar'
import { getEarnedMentorIds } from '../../mentors'
import {
  type Award,
  type Day,
  getDay,
  getProgress,
  type Progress,
  type RecordSet,
  type StatPoints,
} from '../../records'

function putProgress(records: RecordSet, progress: Progress): void {
  const unlockedMentorIds = new Set([
    ...progress.unlockedMentorIds,
    ...getEarnedMentorIds(progress),
  ])
  records.put({ ...progress, unlockedMentorIds: [...unlockedMentorIds] })
}

function isActiveDay(day: Day): boolean {
  return day.completedTaskIds.length > 0 || day.checkOffCount > 0
}

/** Changes a day's tasks or check-offs, and keeps the count of active days true. */
export async function updateDayActivity(
  records: RecordSet,
  date: string,
  update: (day: Day) => Day,
): Promise<void> {
  const day = await getDay(records, date)
  const updatedDay = update(day)
  records.put(updatedDay)
  const progress = await getProgress(records)
  const difference = Number(isActiveDay(updatedDay)) - Number(isActiveDay(day))
  putProgress(records, { ...progress, activeDayCount: progress.activeDayCount + difference })
}

async function addToTotals(records: RecordSet, award: Award, points: number): Promise<void> {
  const add = (totals: StatPoints): StatPoints => ({
    ...totals,
    [award.stat]: totals[award.stat] + points,
  })
  const day = await getDay(records, award.date)
  records.put({ ...day, points: add(day.points) })
  const progress = await getProgress(records)
  putProgress(records, {
    ...progress,
    points: add(progress.points),
    latestDate: getLaterDate(award.date, progress.latestDate),
  })
}

/** Does nothing when an award with the same id exists. */
export async function grantAward(records: RecordSet, fields: Omit<Award, 'type'>): Promise<void> {
  if (await records.find('award', fields.id)) return
  const award: Award = { type: 'award', ...fields }
  records.put(award)
  await addToTotals(records, award, award.points)
}

export async function revokeAward(records: RecordSet, award: Award): Promise<void> {
  await records.remove('award', award.id)
  await addToTotals(records, award, -award.points)
}

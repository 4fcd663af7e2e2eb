import { AppError } from '../../errors'
import { POINTS } from '../../progress'
import { getManifest, getPracticeId, type Practice } from '../../records'
import type { Payload } from '../command'
import type { CommandContext } from '../CommandContext'
import { grantAward, revokeAward, updateDayActivity } from './awards'
import { assertValidDate } from './dates'

export const MAX_PRACTICE_COUNT = 5

const CHECK_OFF_HISTORY_LENGTH = 31

export async function removePractice(
  { records, occurredAt }: CommandContext,
  { practiceId }: Payload<'removePractice'>,
): Promise<void> {
  const practice = await records.get('practice', practiceId)
  if (practice.removedAt) return
  records.put({ ...practice, removedAt: occurredAt.toISOString() })
  const manifest = await getManifest(records)
  records.put({ ...manifest, practiceIds: manifest.practiceIds.filter((id) => id !== practiceId) })
}

/** Keeping a removed practice again restores its check-offs and notes. */
export async function keepPractice(
  context: CommandContext,
  { taskId, replacedPracticeId }: Payload<'keepPractice'>,
): Promise<void> {
  const { records, occurredAt } = context
  const task = await records.get('task', taskId)
  if (task.kind !== 'do') throw new AppError('invalid-input', 'taskId is not a Do task')
  if (task.releaseDate === null) throw new AppError('task-hidden', 'Task is not released')
  if (replacedPracticeId) await removePractice(context, { practiceId: replacedPracticeId })

  const id = getPracticeId(taskId)
  const manifest = await getManifest(records)
  if (manifest.practiceIds.includes(id)) return
  if (manifest.practiceIds.length >= MAX_PRACTICE_COUNT) {
    throw new AppError('practice-limit', `Manifest holds ${MAX_PRACTICE_COUNT} practices`)
  }

  records.put({ ...manifest, practiceIds: [...manifest.practiceIds, id] })
  records.put({
    type: 'practice',
    id,
    sourceTaskId: taskId,
    title: task.title,
    why: task.why,
    stat: task.stat,
    createdAt: occurredAt.toISOString(),
    checkOffs: [],
    checkOffCount: 0,
    ...(await records.find('practice', id)),
    removedAt: null,
  })
}

export function getCheckOffAwardId(practice: Practice, date: string): string {
  return `award:checkOff:${practice.sourceTaskId}:${date}`
}

export async function setCheckOff(
  context: CommandContext,
  { practiceId, date, checked }: Payload<'setCheckOff'>,
): Promise<void> {
  const { records } = context
  await assertValidDate(context, date)
  const practice = await records.get('practice', practiceId)
  const awardId = getCheckOffAwardId(practice, date)
  const award = await records.find('award', awardId)
  if (checked === (award !== null)) return

  const difference = checked ? 1 : -1
  const otherDates = practice.checkOffs.filter((checkOffDate) => checkOffDate !== date)
  records.put({
    ...practice,
    checkOffs: checked ? [...otherDates, date].sort().slice(-CHECK_OFF_HISTORY_LENGTH) : otherDates,
    checkOffCount: practice.checkOffCount + difference,
  })
  await updateDayActivity(records, date, (day) => ({
    ...day,
    checkOffCount: day.checkOffCount + difference,
  }))
  if (award) await revokeAward(records, award)
  else
    await grantAward(records, { id: awardId, date, stat: practice.stat, points: POINTS.checkOff })
}

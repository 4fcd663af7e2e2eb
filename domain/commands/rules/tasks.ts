import { getEffectiveDate, getLaterDate, getLocalDate } from '../../calendar'
import { AppError } from '../../errors'
import { isReleased } from '../../plans'
import { type ChecklistItem, getChapterId, getDay, type RecordSet, type Task } from '../../records'
import type { Payload } from '../command'
import type { CommandContext } from '../CommandContext'
import { grantAward, updateDayActivity } from './awards'
import { deactivatePlan } from './books'
import { assertValidDate } from './dates'

/** A command can reach the server after another device opened the chapter on a later date. */
export function isTaskOpen({ now, timeZone }: CommandContext, task: Task, date: string): boolean {
  return isReleased(task, getLaterDate(date, getEffectiveDate(now, timeZone)))
}

async function getOpenTask(context: CommandContext, taskId: string, date: string): Promise<Task> {
  await assertValidDate(context, date)
  const task = await context.records.get('task', taskId)
  if (!isTaskOpen(context, task, date)) {
    throw new AppError('task-hidden', `Task is not released on ${date}`)
  }
  return task
}

/** Removes a done or skipped task from its plan, and finishes the plan after its last chapter. */
async function closeTask(context: CommandContext, task: Task, date: string): Promise<void> {
  const { records, occurredAt } = context
  const plan = await records.get('plan', task.planId)
  const chapter = await records.get('chapter', task.chapterId)
  const unfinishedTaskIds = plan.unfinishedTaskIds.filter((id) => id !== task.id)
  const finishesPlan =
    plan.finishedOn === null &&
    chapter.id === getChapterId(plan.book.id, plan.chapterCount) &&
    !chapter.taskIds.some((id) => unfinishedTaskIds.includes(id))

  records.put({
    ...plan,
    unfinishedTaskIds,
    lastWorkedAt: occurredAt.toISOString(),
    finishedOn: finishesPlan ? date : plan.finishedOn,
  })
  if (finishesPlan) await deactivatePlan(records, plan.id)
}

function addCompletedTask(records: RecordSet, taskId: string, date: string): Promise<void> {
  return updateDayActivity(records, date, (day) => ({
    ...day,
    completedTaskIds: [...new Set([...day.completedTaskIds, taskId])],
  }))
}

export async function markTaskDone(
  context: CommandContext,
  task: Task,
  date: string,
): Promise<void> {
  const { records, occurredAt, timeZone } = context
  if (task.doneOn) {
    // An offline device did the task first. Its day stays sealable, with no second award.
    if (date < task.doneOn) await addCompletedTask(records, task.id, date)
    return
  }

  records.put({ ...task, doneAt: occurredAt.toISOString(), doneOn: date, skippedAt: null })
  await addCompletedTask(records, task.id, date)
  const { openedOn } = await records.get('chapter', task.chapterId)
  // A chapter opened after midnight is the next date's only work, so it counts there too.
  if (openedOn && task.releaseDate === date && openedOn > date) {
    await addCompletedTask(records, task.id, openedOn)
  }
  const localDay = await getDay(records, getLocalDate(occurredAt, timeZone))
  records.put({ ...localDay, hasTaskOnLocalDate: true })
  await grantAward(records, { id: `award:${task.id}`, date, stat: task.stat, points: task.points })
  await closeTask(context, task, date)
}

export async function completeTask(
  context: CommandContext,
  { taskId, date }: Payload<'completeTask'>,
): Promise<void> {
  const task = await getOpenTask(context, taskId, date)
  if (task.kind === 'reflect') {
    throw new AppError('note-required', 'A Reflect task is completed by saveNote')
  }
  await markTaskDone(context, task, date)
}

export async function skipTask(
  context: CommandContext,
  { taskId, date }: Payload<'skipTask'>,
): Promise<void> {
  const task = await getOpenTask(context, taskId, date)
  if (task.doneAt || task.skippedAt) return
  context.records.put({ ...task, skippedAt: context.occurredAt.toISOString() })
  await closeTask(context, task, date)
}

export async function setChecklistItem(
  { records }: CommandContext,
  { taskId, source, index, checked }: Payload<'setChecklistItem'>,
): Promise<void> {
  const task = await records.get('task', taskId)
  const setItem = (items: ChecklistItem[]): ChecklistItem[] =>
    items.map((item, itemIndex) => (itemIndex === index ? { ...item, checked } : item))

  if (source === 'generic') {
    records.put({ ...task, checklist: setItem(task.checklist), isChecklistStarted: true })
  } else if (source === 'recall') {
    records.put({ ...task, isRecallItemChecked: checked, isChecklistStarted: true })
  } else if (task.mentorChecklist) {
    const items = setItem(task.mentorChecklist.items)
    records.put({ ...task, mentorChecklist: { ...task.mentorChecklist, items } })
  }
}

import type { NoteTarget } from '@domain/notes'
import { getDayId, getManifest, getNoteId, getProgress, getUser, type Task } from '@domain/records'
import { getAgenda, getNextChapters } from '@domain/today'
import type { SimulatedUser } from './createSimulatedUser'
import {
  CHAT_MESSAGES,
  DO_NOTES,
  PRACTICE_NOTES,
  REFLECT_NOTES,
  SEAL_NOTES,
  selectText,
} from './sampleTexts'
import { STEM_ENDINGS } from './stemEndings'

const TASK_TIMES = ['08:10', '12:40', '17:25']
const CHAT_INTERVAL_DAYS = 9

export interface SimulatedDay {
  user: SimulatedUser
  date: string
  /** 0 on the account's first day. It varies the texts and what is left out. */
  dayIndex: number
  /** Do tasks are kept as practices until Manifest holds this many. */
  practiceCount: number
}

async function saveNote(day: SimulatedDay, target: NoteTarget, text: string): Promise<void> {
  const { user, date } = day
  const commandId = await user.applyAction({ type: 'saveNote', payload: { target, text, date } })
  if (target.type === 'day') return
  await user.call('mentorReply', { noteId: getNoteId(commandId), timeZone: user.timeZone })
}

async function completeTask(day: SimulatedDay, task: Task): Promise<void> {
  const { user, date, dayIndex, practiceCount } = day
  const target = { type: 'task', id: task.id } as const
  const textIndex = dayIndex * 3 + task.order

  if (task.kind === 'reflect') {
    const ending = STEM_ENDINGS[task.stem ?? '']
    const text = ending ? `${task.stem} ${ending}` : selectText(REFLECT_NOTES, textIndex)
    return saveNote(day, target, text)
  }

  await user.applyAction({ type: 'completeTask', payload: { taskId: task.id, date } })
  if (textIndex % 5 < 3) await saveNote(day, target, selectText(DO_NOTES, textIndex))
  const { practiceIds } = await getManifest(user.readRecords())
  if (practiceIds.length < practiceCount) {
    const payload = { taskId: task.id, replacedPracticeId: null }
    await user.applyAction({ type: 'keepPractice', payload })
  }
}

async function checkOffPractices(day: SimulatedDay): Promise<void> {
  const { user, date, dayIndex } = day
  const { practiceIds } = await getManifest(user.readRecords())
  for (const [index, practiceId] of practiceIds.entries()) {
    const isMissed = (dayIndex + index) % (index + 4) === 3
    if (isMissed) continue
    await user.applyAction({ type: 'setCheckOff', payload: { practiceId, date, checked: true } })
    if ((dayIndex + 4 * index) % 11 === 1) {
      const text = selectText(PRACTICE_NOTES, dayIndex)
      await saveNote(day, { type: 'practice', id: practiceId }, text)
    }
  }
}

async function sendChatMessage({ user, dayIndex }: SimulatedDay): Promise<void> {
  await user.call('mentorChat', {
    messageId: user.createId(),
    mentorId: (await getUser(user.readRecords())).activeMentorId,
    text: selectText(CHAT_MESSAGES, dayIndex),
    timeZone: user.timeZone,
  })
}

async function sealDay(day: SimulatedDay): Promise<void> {
  const { user, date, dayIndex } = day
  const dayId = getDayId(date)
  const [nextChapter] = await getNextChapters(user.readRecords())
  const nextChapterId = nextChapter?.chapter.id ?? null
  await user.applyAction({ type: 'sealDay', payload: { date, nextChapterId } })
  if (dayIndex % 4 !== 2) {
    await saveNote(day, { type: 'day', id: dayId }, selectText(SEAL_NOTES, dayIndex))
  }
  await user.call('sealDay', { dayId })
  await user.call('morningLine', { dayId })
}

/** Dismisses what the app shows once, so that a seed opens on Today. */
async function dismissPrompts({ user }: SimulatedDay): Promise<void> {
  const records = user.readRecords()
  if (!(await getUser(records)).reminderOffered) {
    await user.applyAction({ type: 'updateSettings', payload: { reminderOffered: true } })
  }
  const { unlockedMentorIds, celebratedMentorIds } = await getProgress(records)
  for (const mentorId of unlockedMentorIds.filter((id) => !celebratedMentorIds.includes(id))) {
    await user.applyAction({ type: 'acknowledgeUnlock', payload: { mentorId } })
  }
}

/** Does the date's tasks and practices, and seals it in the evening. */
export async function simulateDay(day: SimulatedDay): Promise<void> {
  const { user, date, dayIndex } = day
  const { openTasks } = await getAgenda(user.readRecords(), date)
  for (const [index, task] of openTasks.entries()) {
    user.setTime(date, selectText(TASK_TIMES, index))
    await completeTask(day, task)
  }

  user.setTime(date, '19:05')
  await checkOffPractices(day)
  if (dayIndex % CHAT_INTERVAL_DAYS === 3) await sendChatMessage(day)

  user.setTime(date, '21:30')
  await sealDay(day)
  await dismissPrompts(day)
}

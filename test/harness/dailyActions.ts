import { eq } from 'drizzle-orm'
import { recordsTable } from '@/data'
import { dispatch } from '@/session'
import { getChapterAllowance } from '@domain/access'
import { addDays, getUtcOffsetMinutes } from '@domain/calendar'
import type { Action } from '@domain/commands'
import type { NoteTarget } from '@domain/notes'
import { getStreakStatus } from '@domain/progress'
import { getProgress, getStreak, type Note, type RecordType } from '@domain/records'
import { getAgenda } from '@domain/today'
import type { TestDevice } from './createTestDevice'

export const readAgenda = (device: TestDevice) =>
  device.read(({ records, date }) => getAgenda(records, date))

export const readPoints = async (device: TestDevice) =>
  (await device.read(({ records }) => getProgress(records))).points

export const readStreak = (device: TestDevice) =>
  device.read(async ({ records, date, moment }) =>
    getStreakStatus(
      await getStreak(records),
      date,
      getUtcOffsetMinutes(moment.timestamp, moment.timeZone),
    ),
  )

export function openNextChapter(device: TestDevice) {
  return dispatch(device.session, async ({ records, date, moment }) => {
    const [next] = (await getAgenda(records, date)).nextChapters
    if (!next) throw new Error('No chapter is available')
    const { allowanceDate } = await getChapterAllowance(records, date, moment)
    return [{ type: 'openChapter', payload: { chapterId: next.chapter.id, date, allowanceDate } }]
  })
}

/** Completes today's tasks, opening the next chapter first when there are none. */
export async function completeTasks(device: TestDevice, noteText = 'The sofa, by the charger.') {
  if ((await readAgenda(device)).openTasks.length === 0) await openNextChapter(device)
  await dispatch(device.session, async ({ records, date }) =>
    (await getAgenda(records, date)).openTasks.map(({ id, kind }): Action =>
      kind === 'do'
        ? { type: 'completeTask', payload: { taskId: id, date } }
        : { type: 'saveNote', payload: { target: { type: 'task', id }, text: noteText, date } },
    ),
  )
}

export function sealToday(device: TestDevice) {
  return dispatch(device.session, async ({ records, date }) => {
    const [next] = (await getAgenda(records, date)).nextChapters
    return [{ type: 'sealDay', payload: { date, nextChapterId: next?.chapter.id ?? null } }]
  })
}

/** Completes and seals each date from `firstDate` to `lastDate` at 20:00, then syncs. */
export async function sealDates(device: TestDevice, firstDate: string, lastDate: string) {
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    device.setLocalTime(`${date} 20:00`)
    await completeTasks(device)
    await sealToday(device)
  }
  await device.session.sync.synchronize()
}

/** Saves a note about `target` and returns it as stored. */
export async function writeNote(device: TestDevice, target: NoteTarget, text: string) {
  await dispatch(device.session, ({ date }) => [
    { type: 'saveNote', payload: { target, text, date } },
  ])
  const note = (await listNotes(device)).find((item) => item.text === text.trim())
  if (!note) throw new Error('The note was not stored')
  return note
}

export function listNotes(device: Pick<TestDevice, 'read'>) {
  return device.read(async ({ connection }) => {
    const rows = await connection.select().from(recordsTable).where(eq(recordsTable.type, 'note'))
    return rows.map((row) => row.data as Note)
  })
}

export function readRecord<Type extends RecordType>(device: TestDevice, type: Type, id: string) {
  return device.read(({ records }) => records.get(type, id))
}

import { listRecords } from '@/data'
import { deleteNote } from '@/notes/operations/deleteNote'
import { editNote } from '@/notes/operations/editNote'
import { saveNote } from '@/notes/operations/saveNote'
import { dispatch, type LocalReader, readLocal } from '@/session'
import { completeTask } from '@/today/operations/completeTask'
import { sealDay } from '@/today/operations/sealDay'
import { getChapterAllowance } from '@domain/access'
import { addDays } from '@domain/calendar'
import type { Action } from '@domain/commands'
import type { NoteTarget } from '@domain/notes'
import { getDayId, getManifest, getUser, type Note, type RecordType } from '@domain/records'
import { getAgenda } from '@domain/today'
import { listNotes } from '../harness'
import type { SimulatedDevice } from './createSimulatedDevice'
import type { TextLedger } from './createTextLedger'
import type { ActionName } from './history'

/** What a user can do on `device`, through the operations that the screens call. */
export function createUserActions(
  device: SimulatedDevice,
  ledger: TextLedger,
  choice: number,
): Record<ActionName, () => Promise<unknown>> {
  const select = <Item>(items: Item[]): Item | undefined => items[choice % items.length]
  const read = <Result>(work: (reader: LocalReader) => Promise<Result>) =>
    readLocal(device.session, work)
  const readAgenda = () => read(({ records, date }) => getAgenda(records, date))
  const readAll = <Type extends RecordType>(type: Type) =>
    read(({ connection }) => listRecords(connection, type))
  const readPracticeIds = async () =>
    (await read(({ records }) => getManifest(records))).practiceIds
  const selectNote = async () => select(await listNotes({ read }))
  const run = (action: Action) => dispatch(device.session, () => [action])
  const write = (save: (text: string) => Promise<void>, replacedNote?: Note) =>
    ledger.recordSave(device, save, replacedNote)

  async function openChapter() {
    const next = select((await readAgenda()).nextChapters)
    if (!next) return
    await dispatch(device.session, async ({ records, date, moment }) => {
      const { allowanceDate } = await getChapterAllowance(records, date, moment)
      return [{ type: 'openChapter', payload: { chapterId: next.chapter.id, date, allowanceDate } }]
    })
  }

  async function completeOpenTask() {
    const task = select((await readAgenda()).openTasks)
    if (!task) return
    await write((text) =>
      task.kind === 'do'
        ? completeTask(device.session, task.id, text)
        : saveNote(device.session, { type: 'task', id: task.id }, text),
    )
  }

  async function sealDate(dayOffset: number) {
    const { day, nextChapters } = await readAgenda()
    const nextChapterId = select(nextChapters)?.chapter.id ?? null
    const payload = { date: addDays(day.date, dayOffset), nextChapterId }
    await write((text) => sealDay(device.session, payload, text))
  }

  return {
    openChapter,
    completeTask: completeOpenTask,
    sealDay: () => sealDate(0),
    sealYesterday: () => sealDate(-1),

    async finishDay() {
      if ((await readAgenda()).openTasks.length === 0) await openChapter()
      await completeOpenTask()
      await sealDate(0)
    },

    async skipTask() {
      const { day, openTasks } = await readAgenda()
      const task = select(openTasks)
      if (task) await run({ type: 'skipTask', payload: { taskId: task.id, date: day.date } })
    },

    async saveNote() {
      const { day, completedTasks } = await readAgenda()
      const target = select<NoteTarget>([
        ...(await readPracticeIds()).map((id) => ({ type: 'practice' as const, id })),
        ...completedTasks.map(({ id }) => ({ type: 'task' as const, id })),
        { type: 'day', id: getDayId(day.date) },
      ])
      await write((text) => saveNote(device.session, target!, text))
    },

    async openEditor() {
      device.noteInEditor = (await selectNote()) ?? null
    },

    async editNote() {
      const note = device.noteInEditor ?? (await selectNote())
      device.noteInEditor = null
      if (note) await write((text) => editNote(device.session, note, text), note)
    },

    async deleteNote() {
      const note = await selectNote()
      if (!note) return
      await deleteNote(device.session, note)
      ledger.recordDeletion(note)
    },

    async rescueStreak() {
      const { day } = await readAgenda()
      await run({ type: 'rescueStreak', payload: { missedDate: addDays(day.date, -1) } })
    },

    async keepPractices() {
      const tasks = (await readAll('task')).filter((task) => task.kind === 'do' && task.releaseDate)
      for (const { id: taskId } of tasks.slice(-1 - choice)) {
        await run({ type: 'keepPractice', payload: { taskId, replacedPracticeId: null } })
      }
    },

    async toggleCheckOff() {
      const practice = select(await readAll('practice'))
      if (!practice) return
      await dispatch(device.session, ({ date }) => {
        const checked = !practice.checkOffs.includes(date)
        return [{ type: 'setCheckOff', payload: { practiceId: practice.id, date, checked } }]
      })
    },

    async removePractice() {
      const practiceId = select(await readPracticeIds())
      if (practiceId) await run({ type: 'removePractice', payload: { practiceId } })
    },

    async toggleBook() {
      const plan = select(await readAll('plan'))
      if (!plan) return
      await run({ type: plan.stoppedAt ? 'resumeBook' : 'stopBook', payload: { planId: plan.id } })
    },

    async toggleAiReplies() {
      const user = await read(({ records }) => getUser(records))
      await run({ type: 'updateSettings', payload: { aiRepliesEnabled: !user.aiRepliesEnabled } })
    },
  }
}

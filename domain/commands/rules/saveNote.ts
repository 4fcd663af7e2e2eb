import { getEffectiveDate } from '../../calendar'
import { POINTS } from '../../progress'
import { getDay, getNoteAwardId, getNoteId, getProgress, getUser, type Note } from '../../records'
import { detectCrisisLanguage } from '../../safety'
import { extendsStem } from '../../text'
import type { Payload } from '../command'
import type { CommandContext } from '../CommandContext'
import { grantAward } from './awards'
import { isValidDate } from './dates'
import { isTaskOpen, markTaskDone } from './tasks'

const RECENT_NOTE_COUNT = 12

/** Builds a note that gets no reply. A wrong date is replaced, as text is never refused. */
export async function createNote(
  context: CommandContext,
  { target, text, date }: Payload<'saveNote'>,
): Promise<Note> {
  const { records, commandId, occurredAt, now, timeZone } = context
  const user = await getUser(records)
  return {
    type: 'note',
    id: getNoteId(commandId),
    taskId: target.type === 'task' ? target.id : null,
    practiceId: target.type === 'practice' ? target.id : null,
    dayId: target.type === 'day' ? target.id : null,
    text,
    date: (await isValidDate(context, date)) ? date : getEffectiveDate(now, timeZone),
    createdAt: occurredAt.toISOString(),
    updatedAt: occurredAt.toISOString(),
    version: commandId,
    isCrisis: detectCrisisLanguage(text),
    aiSettingVersion: user.aiRepliesEnabled ? user.aiSettingVersion : null,
    replyStatus: 'none',
  }
}

function grantNotePoint({ records }: CommandContext, key: string, date: string): Promise<void> {
  return grantAward(records, { id: getNoteAwardId(key), date, stat: 'mind', points: POINTS.note })
}

async function attachToTask(context: CommandContext, note: Note): Promise<void> {
  const { records } = context
  const task = await records.find('task', note.taskId)
  if (!task || !isTaskOpen(context, task, note.date)) return

  const notedTask = { ...task, noteId: task.noteId ?? note.id }
  records.put(notedTask)
  const day = await getDay(records, note.date)
  records.put({ ...day, taskNoteIds: [...day.taskNoteIds, note.id] })
  if (!extendsStem(note.text, task.stem)) return

  await grantNotePoint(context, task.id, note.date)
  if (task.kind === 'reflect') await markTaskDone(context, notedTask, note.date)
}

async function attachToPractice(context: CommandContext, note: Note): Promise<void> {
  const practice = await context.records.find('practice', note.practiceId)
  if (practice) await grantNotePoint(context, `${practice.id}:${note.date}`, note.date)
}

async function attachToDay(context: CommandContext, note: Note): Promise<void> {
  const day = await context.records.find('day', note.dayId)
  if (!day?.sealed) return
  context.records.put({ ...day, sealNoteId: day.sealNoteId ?? note.id })
  await grantNotePoint(context, day.id, day.date)
}

const ATTACHERS = { task: attachToTask, practice: attachToPractice, day: attachToDay }

/** Stores the note whatever the state of its target, which decides only the points. */
export async function saveNote(
  context: CommandContext,
  payload: Payload<'saveNote'>,
): Promise<void> {
  const { records } = context
  const note = await createNote(context, payload)
  const canReachMentor = note.aiSettingVersion !== null && !note.isCrisis
  // The mentor answers a seal note with the seal question.
  const needsReply = canReachMentor && payload.target.type !== 'day'
  records.put({ ...note, replyStatus: needsReply ? 'pending' : 'none' })

  if (canReachMentor) {
    const progress = await getProgress(records)
    const recentNoteIds = [...progress.recentNoteIds, note.id].slice(-RECENT_NOTE_COUNT)
    records.put({ ...progress, recentNoteIds })
  }
  await ATTACHERS[payload.target.type](context, note)
}

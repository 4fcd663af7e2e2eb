import { AppError } from '../../errors'
import {
  getDateOfDayId,
  getDayId,
  getMorningLineId,
  getReplyId,
  getSealQuestionId,
  getUser,
  type Note,
  type RecordSet,
} from '../../records'
import { detectCrisisLanguage } from '../../safety'
import type { Payload } from '../command'
import type { CommandContext } from '../CommandContext'
import { createNote } from './saveNote'

const getRedirectId = (version: string): string => `noteRedirect:${version}`

/** After a conflict, a device's queued changes still name the original note; they follow its copy. */
async function resolveNoteId(
  records: RecordSet,
  { noteId, baseVersion }: Payload<'deleteNote'>,
): Promise<string> {
  const redirect = await records.find('noteRedirect', getRedirectId(baseVersion))
  return redirect?.noteId ?? noteId
}

async function replaceText(context: CommandContext, note: Note, text: string): Promise<Note> {
  const { aiRepliesEnabled } = await getUser(context.records)
  const isFlaggedByModel = note.isCrisis && !detectCrisisLanguage(note.text)
  const isCrisis = isFlaggedByModel || detectCrisisLanguage(text)
  const isReplyCancelled = note.replyStatus === 'pending' && (isCrisis || !aiRepliesEnabled)
  return {
    ...note,
    text,
    updatedAt: context.occurredAt.toISOString(),
    version: context.commandId,
    isCrisis,
    aiSettingVersion: aiRepliesEnabled ? note.aiSettingVersion : null,
    replyStatus: isReplyCancelled ? 'none' : note.replyStatus,
  }
}

/** When the note changed or went on another device, the edit becomes a second note. */
export async function editNote(
  context: CommandContext,
  payload: Payload<'editNote'>,
): Promise<void> {
  const { records, commandId } = context
  const note = await records.find('note', await resolveNoteId(records, payload))
  const editedNote =
    note?.version === payload.baseVersion
      ? await replaceText(context, note, payload.text)
      : // The original may have been written with AI replies off.
        { ...(await createNote(context, payload)), aiSettingVersion: null }

  records.put(editedNote)
  if (editedNote.id !== payload.noteId) {
    records.put({ type: 'noteRedirect', id: getRedirectId(commandId), noteId: editedNote.id })
  }
}

async function detachFromTask(records: RecordSet, note: Note): Promise<void> {
  const task = await records.find('task', note.taskId)
  if (task?.noteId === note.id) records.put({ ...task, noteId: null })
  const nextTask = await records.find('task', task?.nextTaskId ?? null)
  if (nextTask?.mentorChecklist?.noteId === note.id) {
    records.put({ ...nextTask, mentorChecklist: null })
  }
}

async function detachFromDay(records: RecordSet, note: Note): Promise<void> {
  const date = note.dayId ? getDateOfDayId(note.dayId) : note.date
  const day = await records.find('day', getDayId(date))
  if (!day) return
  records.put({
    ...day,
    taskNoteIds: day.taskNoteIds.filter((id) => id !== note.id),
    sealNoteId: day.sealNoteId === note.id ? null : day.sealNoteId,
  })
  // Both were written from that date's notes, and may repeat their words.
  await records.remove('message', getSealQuestionId(date))
  await records.remove('message', getMorningLineId(date))
}

/** Removes the note, its reply and what was written from it. Points stay. */
export async function deleteNote(
  { records }: CommandContext,
  payload: Payload<'deleteNote'>,
): Promise<void> {
  const note = await records.getUnlessDeleted('note', await resolveNoteId(records, payload))
  if (!note) return
  if (note.version !== payload.baseVersion) {
    throw new AppError('note-changed', 'The note has text that this device has not seen')
  }
  await records.remove('note', note.id)
  await records.remove('message', getReplyId(note.id))
  await detachFromTask(records, note)
  await detachFromDay(records, note)
}

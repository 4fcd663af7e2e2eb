import type { CallableRequest } from '@domain/api'
import { hasErrorCode } from '@domain/errors'
import { getMentor } from '@domain/mentors'
import { isReplyPending } from '@domain/notes'
import { getReplyId, getUser, type Note, type RecordSet, type Task } from '@domain/records'
import type { HandlerContext } from '../callables/Handler'
import { checklistSchema } from '../catalog'
import { createReplyRequest, InvalidOutputError, type ReplyData, type ReplyOutput } from '../model'
import { hasUnsupportedAssumption } from '../plans'
import {
  assertNotReserved,
  cancelOnFailure,
  commitReserved,
  commitWithLedger,
} from '../reservations'
import { generateMessage } from './generateMessage'
import {
  canSendNote,
  createMentorData,
  findEarlierNotes,
  findNoteTask,
  toTaskSummary,
} from './mentorContext'
import { createMessage, markNoteAsCrisis } from './mentorRecords'

export const DAILY_REPLY_LIMIT = 40

/** Returns the note if it should get a reply. Otherwise it ends the note's `pending` state. */
async function findNoteToAnswer(records: RecordSet, noteId: string): Promise<Note | null> {
  await records.preload([noteId, 'user'])
  const note = await records.getUnlessDeleted('note', noteId)
  if (note?.replyStatus !== 'pending') return null
  const unansweredNote: Note = { ...note, replyStatus: 'none' }
  if (isReplyPending(note, await getUser(records)) && canSendNote(note)) return note
  records.put(unansweredNote)
  return null
}

/** Returns the Do task after the note's task, unless the user has started or finished it. */
async function findChecklistTask(records: RecordSet, note: Note): Promise<Task | null> {
  const task = await records.find('task', note.taskId)
  if (task?.noteId !== note.id) return null
  const nextTask = await records.find('task', task.nextTaskId)
  return nextTask?.kind === 'do' && !nextTask.isChecklistStarted && !nextTask.doneAt
    ? nextTask
    : null
}

async function createReplyData(records: RecordSet, note: Note): Promise<ReplyData> {
  const { activeMentorId } = await getUser(records)
  const task = await findNoteTask(records, note)
  const isPracticeNote = note.practiceId !== null
  const relatedTask = isPracticeNote
    ? task
    : await records.find('task', task?.previousTaskId ?? null)
  const earlierNotes = await findEarlierNotes(records, [relatedTask?.noteId ?? null], note.id)
  const nextTask = await findChecklistTask(records, note)
  return {
    ...(await createMentorData(records, activeMentorId, task, earlierNotes)),
    note: note.text,
    isPracticeNote,
    nextTask: nextTask && {
      ...toTaskSummary(nextTask),
      genericChecklist: nextTask.checklist.map(({ text }) => text),
    },
  }
}

/** Returns null for a failure that a retry would not fix. */
async function generateReply(
  context: HandlerContext,
  data: ReplyData,
): Promise<ReplyOutput | null> {
  try {
    const request = createReplyRequest(getMentor(data.mentorId), data)
    return await generateMessage(context.contentGenerator, request)
  } catch (error) {
    if (error instanceof InvalidOutputError || hasErrorCode(error, 'model-not-configured')) {
      return null
    }
    throw error
  }
}

/** An invalid checklist is dropped, which leaves the task's generic one. */
async function storeChecklist(
  records: RecordSet,
  note: Note,
  { reader }: ReplyData,
  output: ReplyOutput,
): Promise<void> {
  const { data: texts } = checklistSchema.safeParse(output.checklist)
  if (!texts || hasUnsupportedAssumption(texts, reader.circumstances)) return
  const task = await findChecklistTask(records, note)
  const items = texts.map((text) => ({ text, checked: false }))
  if (task) records.put({ ...task, mentorChecklist: { noteId: note.id, items } })
}

/** Ends the note's `pending` state, or throws when the app should retry later. */
export async function mentorReply(
  context: HandlerContext,
  { noteId, timeZone }: CallableRequest<'mentorReply'>,
): Promise<null> {
  const { clock } = context
  const id = getReplyId(noteId)

  const generation = await commitWithLedger(context, async (records, ledger) => {
    const note = await findNoteToAnswer(records, noteId)
    if (!note) return null
    const moment = { timestamp: clock.now(), timeZone }
    assertNotReserved(ledger, id, moment.timestamp)
    const reservation = await ledger.reserveWithinLimit(id, moment, 'replyCount', DAILY_REPLY_LIMIT)
    if (reservation) return { reservation, data: await createReplyData(records, note) }
    records.put({ ...note, replyStatus: 'none' })
    return null
  })
  if (!generation) return null

  const { reservation, data } = generation
  const output = await cancelOnFailure(context, reservation, () => generateReply(context, data))

  await commitReserved(context, reservation, async (records, ledger) => {
    if (output?.isCrisis) {
      const flaggedNote = await records.find('note', noteId)
      if (flaggedNote) await markNoteAsCrisis(records, flaggedNote)
      return
    }
    await ledger.useAllowance(reservation, clock.now())
    const note = await findNoteToAnswer(records, noteId)
    if (!note) return
    records.put({ ...note, replyStatus: output ? 'replied' : 'none' })
    if (!output) return
    const { mentorId } = data
    records.put(
      createMessage({ id, mentorId, noteId, kind: 'reply', text: output.text }, clock.now()),
    )
    await storeChecklist(records, note, data, output)
  })
  return null
}

import type { CallableRequest, CallableResponse } from '@domain/api'
import { AppError, hasErrorCode } from '@domain/errors'
import { getFallbackMorningLine, getFallbackQuestion, getMentor } from '@domain/mentors'
import {
  type Day,
  getMorningLineId,
  getSealQuestionId,
  getUser,
  type RecordSet,
} from '@domain/records'
import { isMentorContentDue } from '@domain/today'
import type { HandlerContext } from '../callables/Handler'
import { createSealedDayRequest, type MessageOutput, type SealedDayData } from '../model'
import { commitReserved, commitWithLedger } from '../reservations'
import { generateMessage } from './generateMessage'
import { canSendAllNotes, createMentorData, findSendableNotes } from './mentorContext'
import { createMessage, markNoteAsCrisis } from './mentorRecords'

const MAX_DAY_NOTE_COUNT = 3

const MESSAGE_KINDS = {
  sealQuestion: { getId: getSealQuestionId, getFallbackText: getFallbackQuestion },
  morning: { getId: getMorningLineId, getFallbackText: getFallbackMorningLine },
}

type MessageKind = keyof typeof MESSAGE_KINDS

/** Uses only the day's own notes, because deleting a note removes only its own day's messages. */
async function loadDayContext(
  records: RecordSet,
  day: Day,
  mentorId: string,
): Promise<{ data: SealedDayData; noteIds: string[] }> {
  const dayNoteIds = day.sealNoteId ? [...day.taskNoteIds, day.sealNoteId] : day.taskNoteIds
  const notes = await findSendableNotes(records, dayNoteIds.slice(-MAX_DAY_NOTE_COUNT))
  const note = notes.at(-1)
  const task = await records.find('task', note?.taskId ?? day.completedTaskIds.at(-1) ?? null)
  const mentorData = await createMentorData(records, mentorId, task, notes.slice(0, -1))
  return {
    data: { ...mentorData, date: day.date, note: note?.text ?? null },
    noteIds: notes.map(({ id }) => id),
  }
}

/** Returns null when the model fails. */
async function generateOutput(
  { contentGenerator }: HandlerContext,
  kind: MessageKind,
  data: SealedDayData,
): Promise<MessageOutput | null> {
  try {
    const request = createSealedDayRequest(kind, getMentor(data.mentorId), data)
    return await generateMessage(contentGenerator, request)
  } catch (error) {
    if (hasErrorCode(error, 'generation-failed', 'model-not-configured')) return null
    throw error
  }
}

/** Stores the message once. `text` is null when none is due, or another call is writing it. */
async function storeSealedDayMessage(
  context: HandlerContext,
  dayId: string,
  kind: MessageKind,
): Promise<{ day: Day; text: string | null }> {
  const { clock } = context
  const { getId, getFallbackText } = MESSAGE_KINDS[kind]

  function putMessage(records: RecordSet, date: string, mentorId: string, text?: string): string {
    const fields = {
      id: getId(date),
      mentorId,
      kind,
      text: text ?? getFallbackText(mentorId, date),
    }
    records.put(createMessage(fields, clock.now()))
    return fields.text
  }

  const { day, text, generation } = await commitWithLedger(context, async (records, ledger) => {
    await records.preload([dayId, 'user'])
    const day = await records.get('day', dayId)
    if (!day.sealed) throw new AppError('day-incomplete', 'dayId names an unsealed day')
    const user = await getUser(records)
    if (!isMentorContentDue(day, user)) return { day, text: null }

    const id = getId(day.date)
    const message = await records.find('message', id)
    if (message || ledger.isReserved(id, clock.now())) return { day, text: message?.text ?? null }

    // A message removed with its note is not generated again, which bounds the calls for one day.
    const wasRemoved = (await records.find('tombstone', id)) !== null
    if (wasRemoved || (await records.find('note', day.sealNoteId))?.isCrisis) {
      return { day, text: putMessage(records, day.date, user.activeMentorId) }
    }
    const dayContext = await loadDayContext(records, day, user.activeMentorId)
    return {
      day,
      text: null,
      generation: { ...dayContext, reservation: ledger.reserve(id, clock.now()) },
    }
  })
  if (!generation) return { day, text }

  const { data, noteIds, reservation } = generation
  const output = await generateOutput(context, kind, data)

  return commitReserved(context, reservation, async (records) => {
    if (output?.isCrisis) {
      const flaggedNote = await records.find('note', noteIds.at(-1) ?? null)
      if (flaggedNote) await markNoteAsCrisis(records, flaggedNote)
    }
    if (!isMentorContentDue(day, await getUser(records))) return { day, text: null }
    const isUsable = output && !output.isCrisis && (await canSendAllNotes(records, noteIds))
    const generatedText = isUsable ? output.text : undefined
    return { day, text: putMessage(records, day.date, data.mentorId, generatedText) }
  })
}

export async function sealDay(
  context: HandlerContext,
  { dayId }: CallableRequest<'sealDay'>,
): Promise<CallableResponse<'sealDay'>> {
  const { day, text } = await storeSealedDayMessage(context, dayId, 'sealQuestion')
  return { points: day.points, question: text }
}

export async function morningLine(
  context: HandlerContext,
  { dayId }: CallableRequest<'morningLine'>,
): Promise<null> {
  await storeSealedDayMessage(context, dayId, 'morning')
  return null
}

import { clamp } from 'date-fns/clamp'
import { parseInput } from '../errors'
import { getUser, type RecordSet } from '../records'
import { commandEnvelopeSchema, type CommandType, type Payload, PAYLOAD_SCHEMAS } from './command'
import type { CommandContext } from './CommandContext'
import { resumeBook, stopBook } from './rules/books'
import { openChapter } from './rules/chapters'
import { rescueStreak, sealDay } from './rules/days'
import { deleteNote, editNote } from './rules/noteChanges'
import { keepPractice, removePractice, setCheckOff } from './rules/practices'
import { saveNote } from './rules/saveNote'
import { acknowledgeUnlock, updateSettings } from './rules/settings'
import { completeTask, setChecklistItem, skipTask } from './rules/tasks'

type Rules = {
  [Type in CommandType]: (context: CommandContext, payload: Payload<Type>) => Promise<void>
}

const RULES: Rules = {
  acknowledgeUnlock,
  completeTask,
  deleteNote,
  editNote,
  keepPractice,
  openChapter,
  removePractice,
  rescueStreak,
  resumeBook,
  saveNote,
  sealDay,
  setChecklistItem,
  setCheckOff,
  skipTask,
  stopBook,
  updateSettings,
}

function runRule<Type extends CommandType>(
  context: CommandContext,
  type: Type,
  payload: unknown,
): Promise<void> {
  return RULES[type](context, parseInput(PAYLOAD_SCHEMAS[type], payload) as Payload<Type>)
}

/**
 * Validates `command` and writes its effect to `records`. The app and the server both call it.
 * A refusal is an `AppError`, and leaves `records` unchanged.
 */
export async function runCommand(records: RecordSet, command: unknown, now: Date): Promise<void> {
  const { id, type, occurredAt, timeZone, payload } = parseInput(commandEnvelopeSchema, command)
  await records.runAtomically(async (commandRecords) => {
    const user = await getUser(commandRecords)
    if (user.timezone !== timeZone) commandRecords.put({ ...user, timezone: timeZone })
    const context = {
      records: commandRecords,
      commandId: id,
      occurredAt: clamp(new Date(occurredAt), { start: new Date(user.createdAt), end: now }),
      timeZone,
      now,
    }
    await runRule(context, type, payload)
  })
}

import { z } from 'zod'
import { dateSchema, timeSchema, timestampSchema, timeZoneSchema } from '../calendar'
import { noteTargetSchema } from '../notes'
import { recordIdSchema } from '../records'
import { createTextSchema, NOTE_LIMIT } from '../text'

const noteContentSchema = z.object({
  target: noteTargetSchema,
  text: createTextSchema(NOTE_LIMIT, 1),
  date: dateSchema,
})

const noteVersionSchema = z.object({ noteId: recordIdSchema, baseVersion: z.string().uuid() })

/** `date` is always the effective date on the device, which the server validates and keeps. */
export const PAYLOAD_SCHEMAS = {
  openChapter: z.object({ chapterId: recordIdSchema, date: dateSchema, allowanceDate: dateSchema }),
  completeTask: z.object({ taskId: recordIdSchema, date: dateSchema }),
  skipTask: z.object({ taskId: recordIdSchema, date: dateSchema }),
  setChecklistItem: z.object({
    taskId: recordIdSchema,
    source: z.enum(['generic', 'recall', 'mentor']),
    index: z.number().int().min(0).max(4),
    checked: z.boolean(),
  }),
  saveNote: noteContentSchema,
  editNote: noteContentSchema.extend(noteVersionSchema.shape),
  deleteNote: noteVersionSchema,
  sealDay: z.object({ date: dateSchema, nextChapterId: recordIdSchema.nullable() }),
  rescueStreak: z.object({ missedDate: dateSchema }),
  keepPractice: z.object({ taskId: recordIdSchema, replacedPracticeId: recordIdSchema.nullable() }),
  removePractice: z.object({ practiceId: recordIdSchema }),
  setCheckOff: z.object({ practiceId: recordIdSchema, date: dateSchema, checked: z.boolean() }),
  stopBook: z.object({ planId: recordIdSchema }),
  resumeBook: z.object({ planId: recordIdSchema }),
  acknowledgeUnlock: z.object({ mentorId: recordIdSchema }),
  updateSettings: z
    .object({
      aiConsent: z.literal(true),
      aiRepliesEnabled: z.boolean(),
      activeMentorId: recordIdSchema,
      reminderTime: timeSchema.nullable(),
      reminderSource: z.enum(['own', 'mentor']),
      reminderHidesText: z.boolean(),
      reminderOffered: z.literal(true),
    })
    .strict()
    .partial(),
}

export type CommandType = keyof typeof PAYLOAD_SCHEMAS

export type Payload<Type extends CommandType> = z.infer<(typeof PAYLOAD_SCHEMAS)[Type]>

/** What the user asked for. */
export type Action = { [Type in CommandType]: { type: Type; payload: Payload<Type> } }[CommandType]

export type Command = Action & { id: string; occurredAt: string; timeZone: string }

export const commandEnvelopeSchema = z.object({
  id: z.string().uuid(),
  type: z.object(PAYLOAD_SCHEMAS).keyof(),
  occurredAt: timestampSchema,
  timeZone: timeZoneSchema,
  payload: z.unknown(),
})

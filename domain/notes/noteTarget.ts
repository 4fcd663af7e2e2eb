import { z } from 'zod'
import { type Note, recordIdSchema } from '../records'

export const noteTargetSchema = z.object({
  type: z.enum(['task', 'practice', 'day']),
  id: recordIdSchema,
})

/** The record that a note is about. */
export type NoteTarget = z.infer<typeof noteTargetSchema>

export function getNoteTarget(note: Note): NoteTarget {
  if (note.taskId) return { type: 'task', id: note.taskId }
  if (note.practiceId) return { type: 'practice', id: note.practiceId }
  if (note.dayId) return { type: 'day', id: note.dayId }
  throw new Error('Note has no taskId, practiceId or dayId')
}

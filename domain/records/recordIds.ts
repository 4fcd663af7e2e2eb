import { z } from 'zod'

/** Excludes `/`, so that an id cannot address a document outside the user's records. */
export const recordIdSchema = z.string().regex(/^[a-z0-9][\w:-]{0,199}$/i)

export const getDayId = (date: string): string => `day:${date}`

export const getDateOfDayId = (dayId: string): string => dayId.slice('day:'.length)

export const getUsageId = (localDate: string): string => `usage:${localDate}`

export const getQuestionnaireId = (bookId: string): string => `questionnaire:${bookId}`

export const getPlanId = (bookId: string): string => `plan:${bookId}`

export const getChapterId = (bookId: string, chapterOrder: number): string =>
  `chapter:${bookId}:${chapterOrder}`

export const getTaskId = (bookId: string, chapterOrder: number, taskOrder: number): string =>
  `task:${bookId}:${chapterOrder}:${taskOrder}`

/** Returns the arguments of `getTaskId`, or null when `taskId` has another form. */
export function parseTaskId(
  taskId: string,
): { bookId: string; chapterOrder: number; taskOrder: number } | null {
  const [, bookId, chapterOrder, taskOrder] = /^task:([^:]+):(\d+):(\d+)$/.exec(taskId) ?? []
  if (bookId === undefined) return null
  return { bookId, chapterOrder: Number(chapterOrder), taskOrder: Number(taskOrder) }
}

export const getPracticeId = (taskId: string): string => `practice:${taskId}`

/** `commandId` is the id of the command that created the note. */
export const getNoteId = (commandId: string): string => `note:${commandId}`

export const getReplyId = (noteId: string): string => `message:reply:${noteId}`

export const getSealQuestionId = (sealedDate: string): string =>
  `message:sealQuestion:${sealedDate}`

/** The line that shows on the morning after `sealedDate`. */
export const getMorningLineId = (sealedDate: string): string => `message:morning:${sealedDate}`

/** `key` names what earns the note point once: a task, a practice on a date, or a day. */
export const getNoteAwardId = (key: string): string => `award:note:${key}`

import { z } from 'zod'
import type { GenerationRequest } from '../ContentGenerator'
import { BOOK_STATUS_RULE, bookStatusSchema } from './bookStatus'
import type { BookReference, ReaderProfile } from './readerProfile'
import { createInstructions } from './sharedInstructions'

export const MIN_CHAPTER_COUNT = 2
export const MAX_CHAPTER_COUNT = 60

export interface OutlineData {
  book: BookReference
  reader: ReaderProfile
}

const outputSchema = z.object({
  bookStatus: bookStatusSchema,
  chapterTitles: z.array(z.string()),
})

export type OutlineOutput = z.infer<typeof outputSchema>

const INSTRUCTIONS = `You recall a book's table of contents for Heartwood, an app that turns each chapter into a day of small tasks.
List the main chapters in the author's order, without numbers, front matter or appendices: at least ${MIN_CHAPTER_COUNT} and at most ${MAX_CHAPTER_COUNT}. If the book has more, list its parts instead. Give a chapter that is only numbered a short title that fits its subject. A title has at most 12 words.`

/** Asks for titles only, because no chapter request can start before the outline is complete. */
export function createOutlineRequest(data: OutlineData): GenerationRequest<OutlineOutput> {
  return {
    name: 'outline',
    instructions: createInstructions(data.reader, INSTRUCTIONS, BOOK_STATUS_RULE),
    data,
    outputSchema,
    maxOutputTokens: 1200,
    timeoutMs: 20_000,
  }
}

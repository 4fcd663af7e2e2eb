import { z } from 'zod'
import type { Question } from '@domain/records'
import type { GenerationRequest } from '../ContentGenerator'
import { BOOK_STATUS_RULE, bookStatusSchema } from './bookStatus'
import type { BookReference, ReaderProfile } from './readerProfile'
import { createInstructions } from './sharedInstructions'

export interface QuestionnaireData {
  book: BookReference
  reader: ReaderProfile
  /** A catalog book's fallback questions; empty for any other book. */
  exampleQuestions: Omit<Question, 'id'>[]
}

const outputSchema = z.object({
  bookStatus: bookStatusSchema,
  questions: z.array(
    z.object({
      text: z.string(),
      kind: z.enum(['single', 'multi', 'text']),
      options: z.array(z.string()),
    }),
  ),
})

export type QuestionnaireOutput = z.infer<typeof outputSchema>

const INSTRUCTIONS = `You write a short questionnaire for Heartwood, an app that turns a self-improvement book into small daily tasks. The answers are used to fit the tasks to the reader's life.
Write 4 or 5 questions about the reader's ordinary days, chosen for this book and for their goals and age. The reader may never have read the book, so use none of its jargon.
A question has at most 14 words. A "single" or "multi" question has 3 to 5 options of at most 7 words. The last question is of kind "text", with no options.
Do not ask whether the reader has a job, studies, a partner or children: the app asks that. Do not ask for names, places, health conditions or income.
When exampleQuestions is not empty, the book is known and suitable, and they show the expected standard.`

export function createQuestionnaireRequest(
  data: QuestionnaireData,
): GenerationRequest<QuestionnaireOutput> {
  return {
    name: 'questionnaire',
    instructions: createInstructions(data.reader, INSTRUCTIONS, BOOK_STATUS_RULE),
    data,
    outputSchema,
    maxOutputTokens: 800,
    timeoutMs: 25_000,
  }
}

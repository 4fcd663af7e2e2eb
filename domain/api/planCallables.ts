import { z } from 'zod'
import { timeZoneSchema } from '../calendar'
import { recordIdSchema } from '../records'
import { createTextSchema, SHORT_TEXT_LIMIT } from '../text'

const shortTextSchema = createTextSchema(SHORT_TEXT_LIMIT)
const bookFieldSchema = createTextSchema(SHORT_TEXT_LIMIT, 1)

export const generateQuestionnaireSchema = z.object({
  bookId: z.string().regex(/^[a-z0-9][a-z0-9-]{0,79}$/),
  /** Required for a book outside the catalog. */
  book: z.object({ title: bookFieldSchema, author: bookFieldSchema }).nullish(),
  /** Takes a catalog book's fallback questions, without a model call. */
  useFallback: z.boolean(),
  timeZone: timeZoneSchema,
})

export const generatePlanSchema = z.object({
  questionnaireId: recordIdSchema,
  answers: z
    .array(
      z.object({
        questionId: recordIdSchema,
        value: z.union([shortTextSchema, z.array(shortTextSchema).max(10)]),
      }),
    )
    .max(7),
  /** Takes a catalog book's fallback tasks, without a model call. */
  useFallback: z.boolean(),
  timeZone: timeZoneSchema,
})

export interface PlanCallables {
  generateQuestionnaire: {
    request: z.infer<typeof generateQuestionnaireSchema>
    response: { questionnaireId: string }
  }
  generatePlan: { request: z.infer<typeof generatePlanSchema>; response: { planId: string } }
}

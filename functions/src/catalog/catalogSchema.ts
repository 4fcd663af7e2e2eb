import { z } from 'zod'
import { STATS } from '@domain/records'

const createLineSchema = (maxLength: number): z.ZodString => z.string().trim().min(1).max(maxLength)

export const checklistSchema = z.array(createLineSchema(80)).min(2).max(5)

export const chapterTitleSchema = createLineSchema(160)

const taskFields = {
  stat: z.enum(STATS),
  title: createLineSchema(60),
  instruction: createLineSchema(320),
  shortInstruction: createLineSchema(160),
  why: createLineSchema(110),
}

/** Applies to catalog tasks and generated tasks alike. It drops the other kind's field. */
export const taskSchema = z.discriminatedUnion('kind', [
  z.object({ ...taskFields, kind: z.literal('reflect'), stem: createLineSchema(80).nullish() }),
  z.object({ ...taskFields, kind: z.literal('do'), checklist: checklistSchema }),
])

const questionFields = { id: z.string(), text: createLineSchema(120) }

export const questionSchema = z.discriminatedUnion('kind', [
  z.object({ ...questionFields, kind: z.literal('text'), options: z.array(z.string()).max(0) }),
  z.object({
    ...questionFields,
    kind: z.enum(['single', 'multi']),
    options: z
      .array(createLineSchema(70))
      .min(2)
      .max(6)
      .refine((options) => new Set(options).size === options.length),
  }),
])

export const catalogBookSchema = z.object({
  id: z.string(),
  fallbackQuestions: z.array(questionSchema).min(3).max(6),
  chapters: z.array(
    z.object({
      title: chapterTitleSchema,
      keyConcept: createLineSchema(240),
      tasks: z.array(taskSchema).min(2).max(3),
    }),
  ),
})

export type CatalogContent = z.infer<typeof catalogBookSchema>

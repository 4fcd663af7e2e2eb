import { z } from 'zod'
import type { TaskContent } from '@domain/plans'
import type { GenerationRequest } from '../ContentGenerator'
import type { BookReference, ReaderProfile } from './readerProfile'
import { createInstructions } from './sharedInstructions'

/** The server fixes each task's kind and stat, so that every plan reaches all four stats. */
export interface TaskSlot extends Pick<TaskContent, 'kind' | 'stat'> {
  /** The catalog's task in this position; null for any other book. */
  fallbackTask: TaskContent | null
}

export interface ChapterOutline {
  /** 1-based. */
  order: number
  title: string
  /** Null for a book outside the catalog. */
  keyConcept: string | null
  taskSlots: TaskSlot[]
}

export interface ChapterData {
  book: BookReference
  reader: ReaderProfile
  chapter: ChapterOutline
}

// Lengths are checked per task afterwards, so that one long title does not discard the other tasks.
const outputSchema = z.object({
  tasks: z.array(
    z.object({
      title: z.string(),
      instruction: z.string(),
      shortInstruction: z.string(),
      why: z.string(),
      stem: z.string().nullable(),
      checklist: z.array(z.string()),
    }),
  ),
})

export type ChapterOutput = z.infer<typeof outputSchema>

const INSTRUCTIONS = `You write one day's tasks for Heartwood, an app that turns a self-improvement book into small actions in the reader's own day.
Write one task for each entry of chapter.taskSlots, in that order, with the slot's kind and stat. Each task puts this chapter's idea (chapter.keyConcept, when given) into practice, and fits the reader's goals, age and answers. The reader should think: this was written for me, and I can do it today.
A task takes ten minutes or less. It is never a summary or a reading assignment, and never mentions the book, its author or its jargon. When chapter.order is 1, every task can be done on the spot. Ask for nothing unsafe.
A slot's fallbackTask was written for any reader. Match its standard, and write this reader's version.

Kinds: "reflect" means think, then write a note. "do" means act during the day.
Stats: "body" is movement, rest, senses and surroundings; "mind" is attention, learning and planning; "soul" is other people, gratitude, meaning and making things; "spirit" is discipline and resilience.

title: verb first, at most 7 words, no full stop.
instruction: at most 35 words.
shortInstruction: the two-minute version, at most 16 words.
why: one sentence, at most 12 words.
stem: for "reflect", the unfinished opening words of the note, in the first person, at most 9 words; for "do", null.
checklist: for "do", 2 to 4 concrete steps of at most 8 words; for "reflect", empty.`

export function createChapterRequest(data: ChapterData): GenerationRequest<ChapterOutput> {
  return {
    name: 'chapter',
    instructions: createInstructions(data.reader, INSTRUCTIONS),
    data,
    outputSchema,
    maxOutputTokens: 800,
    timeoutMs: 20_000,
  }
}

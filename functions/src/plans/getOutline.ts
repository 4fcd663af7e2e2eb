import { z } from 'zod'
import type { Book } from '@domain/books'
import type { Stat } from '@domain/records'
import { chapterTitleSchema, findCatalogContent } from '../catalog'
import {
  type ChapterOutline,
  type ContentGenerator,
  createOutlineRequest,
  generateValidated,
  MAX_CHAPTER_COUNT,
  MIN_CHAPTER_COUNT,
  type ReaderProfile,
  type TaskSlot,
  toBookReference,
} from '../model'
import { assertBookKnown } from './generationRules'

const chapterTitlesSchema = z
  .array(chapterTitleSchema)
  .min(MIN_CHAPTER_COUNT)
  .max(MAX_CHAPTER_COUNT)

/** Repeats through a generated book. The first two entries reach all four stats. */
const STAT_ROTATION: Record<TaskSlot['kind'], Stat>[] = [
  { reflect: 'mind', do: 'body' },
  { reflect: 'soul', do: 'spirit' },
  { reflect: 'mind', do: 'soul' },
  { reflect: 'spirit', do: 'body' },
]

function createTaskSlots(chapterIndex: number): TaskSlot[] {
  const stats = STAT_ROTATION[chapterIndex % STAT_ROTATION.length]!
  return [
    { kind: 'reflect', stat: stats.reflect, fallbackTask: null },
    { kind: 'do', stat: stats.do, fallbackTask: null },
  ]
}

/** A catalog book's chapters come from the catalog. The model recalls those of any other book. */
export async function getOutline(
  generator: ContentGenerator,
  book: Book,
  reader: ReaderProfile,
): Promise<ChapterOutline[]> {
  const content = findCatalogContent(book.id)
  if (content) {
    return content.chapters.map(({ title, keyConcept, tasks }, index) => ({
      order: index + 1,
      title,
      keyConcept,
      taskSlots: tasks.map((task) => ({ kind: task.kind, stat: task.stat, fallbackTask: task })),
    }))
  }

  const request = createOutlineRequest({ book: toBookReference(book), reader })
  const titles = await generateValidated(generator, request, (output) => {
    assertBookKnown(output.bookStatus)
    return chapterTitlesSchema.safeParse(output.chapterTitles).data ?? null
  })
  return titles.map((title, index) => ({
    order: index + 1,
    title,
    keyConcept: null,
    taskSlots: createTaskSlots(index),
  }))
}

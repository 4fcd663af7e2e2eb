import { Semaphore } from 'async-mutex'
import type { Book } from '@domain/books'
import { type ContentGenerator, type ReaderProfile, toBookReference } from '../model'
import { createAbortableGenerator } from './createAbortableGenerator'
import { type GeneratedChapter, generateChapter } from './generateChapter'
import { getOutline } from './getOutline'

/** Leaves time to store the result before the app's 60 s timeout. */
export const PLAN_TIMEOUT_MS = 54_000

/** When a larger share of the chapters gets no response, the model is down and the plan fails. */
const MAX_OUTAGE_RATIO = 0.25

export interface PlanProgress {
  chapterCount: number
  generatedChapterCount: number
}

export interface PlanGenerationOptions {
  generator: ContentGenerator
  concurrency: number
  book: Book
  reader: ReaderProfile
  /** A rejection ends the generation. */
  onProgress?: (progress: PlanProgress) => Promise<void>
}

/** Generates every chapter of `book` in parallel, or rejects and aborts the remaining requests. */
export async function generateChapters(
  options: PlanGenerationOptions,
): Promise<GeneratedChapter[]> {
  const { concurrency, book, reader, onProgress } = options
  const generator = createAbortableGenerator(options.generator)
  const timeoutId = setTimeout(() => generator.abort(), PLAN_TIMEOUT_MS)
  const semaphore = new Semaphore(concurrency)
  let generatedChapterCount = 0
  let outageCount = 0

  try {
    const outline = await getOutline(generator, book, reader)
    const chapterCount = outline.length
    await onProgress?.({ chapterCount, generatedChapterCount })

    return await Promise.all(
      outline.map(async (chapter) => {
        const result = await semaphore.runExclusive(() =>
          generateChapter(generator, { book: toBookReference(book), reader, chapter }),
        )
        if (result.outageError) {
          outageCount += 1
          if (outageCount > chapterCount * MAX_OUTAGE_RATIO) throw result.outageError
        }
        generatedChapterCount += 1
        if (!generator.isAborted()) await onProgress?.({ chapterCount, generatedChapterCount })
        return result
      }),
    )
  } finally {
    clearTimeout(timeoutId)
    generator.abort()
  }
}

import { type AppError, hasErrorCode } from '@domain/errors'
import type { ChapterContent, TaskContent } from '@domain/plans'
import {
  type ChapterData,
  type ContentGenerator,
  createChapterRequest,
  InvalidOutputError,
  type TaskSlot,
} from '../model'
import { parseTask } from './parseTask'

/** The first generation and one regeneration. */
const MAX_ATTEMPT_COUNT = 2

export interface GeneratedChapter extends ChapterContent {
  fallbackTaskCount: number
  /** Set when no attempt got a response from the model. */
  outageError: AppError | null
}

/**
 * Generates a chapter's tasks, regenerates the invalid ones once, and fills the remaining slots
 * with their fallback tasks. Rejects when a slot remains that has none.
 */
export async function generateChapter(
  generator: ContentGenerator,
  data: ChapterData,
): Promise<GeneratedChapter> {
  const { chapter, reader } = data
  const generatedTasks = new Map<TaskSlot, TaskContent>()
  const outageErrors: AppError[] = []

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const taskSlots = chapter.taskSlots.filter((slot) => !generatedTasks.has(slot))
    if (taskSlots.length === 0) break
    try {
      const output = await generator.generate(
        createChapterRequest({ ...data, chapter: { ...chapter, taskSlots } }),
      )
      taskSlots.forEach((slot, index) => {
        const candidate = { ...output.tasks[index], kind: slot.kind, stat: slot.stat }
        const task = parseTask(candidate, reader.circumstances)
        if (task) generatedTasks.set(slot, task)
      })
    } catch (error) {
      if (!hasErrorCode(error, 'generation-failed')) throw error
      if (!(error instanceof InvalidOutputError)) outageErrors.push(error)
    }
  }

  const outageError = outageErrors[MAX_ATTEMPT_COUNT - 1] ?? null
  const tasks = chapter.taskSlots.map((slot) => {
    const task = generatedTasks.get(slot) ?? slot.fallbackTask
    if (!task) throw outageError ?? new InvalidOutputError('chapter')
    return task
  })
  const fallbackTaskCount = tasks.length - generatedTasks.size
  return { title: chapter.title, tasks, fallbackTaskCount, outageError }
}

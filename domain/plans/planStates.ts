import { type Chapter, getChapterId, type Plan, type Task } from '../records'

export type TaskState = 'hidden' | 'today' | 'done' | 'skipped'

export type ChapterState = 'locked' | 'available' | 'scheduled' | 'open' | 'done'

export function isReleased(item: Chapter | Task, date: string): boolean {
  return item.releaseDate !== null && item.releaseDate <= date
}

export function getTaskState(task: Task, date: string): TaskState {
  if (task.doneAt) return 'done'
  if (task.skippedAt) return 'skipped'
  return isReleased(task, date) ? 'today' : 'hidden'
}

/** `scheduled` is a chapter that a seal opened for a date after `date`. */
export function getChapterState(chapter: Chapter, plan: Plan, date: string): ChapterState {
  if (chapter.openedOn === null) {
    return chapter.id === getNextChapterId(plan) ? 'available' : 'locked'
  }
  if (!isReleased(chapter, date)) return 'scheduled'
  return chapter.taskIds.some((id) => plan.unfinishedTaskIds.includes(id)) ? 'open' : 'done'
}

/** Returns the id of the chapter after the last opened one, or null when all are opened. */
export function getNextChapterId(plan: Plan): string | null {
  if (plan.status !== 'ready' || plan.openedChapterCount >= plan.chapterCount) return null
  return getChapterId(plan.book.id, plan.openedChapterCount + 1)
}

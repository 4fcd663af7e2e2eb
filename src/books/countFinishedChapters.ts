import { parseTaskId, type Plan } from '@domain/records'

/** Counts the opened chapters whose tasks are all done or skipped. */
export function countFinishedChapters({ openedChapterCount, unfinishedTaskIds }: Plan): number {
  const unfinishedOrders = new Set(unfinishedTaskIds.map((id) => parseTaskId(id)?.chapterOrder))
  return openedChapterCount - unfinishedOrders.size
}

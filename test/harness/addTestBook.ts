import type { Clock } from '@domain/calendar'
import { type ChapterContent, storePlanContent } from '@domain/plans'
import { getPlanId } from '@domain/records'
import { commitRecords, type DocumentStore } from '@functions/store'

export const TEST_STEM = 'I lose the most time at'

function createChapter(order: number): ChapterContent {
  return {
    title: `Chapter title ${order}`,
    tasks: [
      {
        kind: 'reflect',
        stat: 'mind',
        title: `Reflect task ${order}`,
        instruction: 'Picture the last hour you lost.',
        shortInstruction: 'Name the room.',
        why: 'A habit lives in a place.',
        stem: TEST_STEM,
      },
      {
        kind: 'do',
        stat: 'body',
        title: `Do task ${order}`,
        instruction: 'Move the charger out of reach.',
        shortInstruction: 'Unplug the charger.',
        why: 'What is within reach gets picked up.',
        checklist: ['Unplug the charger', 'Leave a book in its place'],
      },
    ],
  }
}

/**
 * Stores a ready plan without a model. In each chapter, task 1 is a Reflect task for Mind and
 * task 2 a Do task for Body: `task:{bookId}:{chapter}:{1 or 2}`.
 */
export function addTestBook(
  server: { store: DocumentStore; clock: Clock },
  userId: string,
  { bookId = 'book', chapterCount = 30 } = {},
) {
  return commitRecords(server.store, userId, (records) =>
    storePlanContent(
      records,
      {
        type: 'plan',
        id: getPlanId(bookId),
        book: {
          id: bookId,
          title: `Title of ${bookId}`,
          author: `Author of ${bookId}`,
          goalTags: ['habits'],
          source: 'generated',
        },
        status: 'generating',
        failureCode: null,
        isPersonal: true,
        createdAt: server.clock.now().toISOString(),
        chapterCount: 0,
        generatedChapterCount: 0,
        openedChapterCount: 0,
        unfinishedTaskIds: [],
        lastWorkedAt: null,
        stoppedAt: null,
        finishedOn: null,
      },
      Array.from({ length: chapterCount }, (_, index) => createChapter(index + 1)),
    ),
  )
}

import { readdirSync } from 'node:fs'
import path from 'node:path'
import { CATALOG_BOOKS } from '@domain/books'
import { LIFE_QUESTION_ID } from '@domain/plans'
import { recordIdSchema, STATS } from '@domain/records'
import { hasUnsupportedAssumption } from '../plans/hasUnsupportedAssumption'
import { parseTask } from '../plans/parseTask'
import { BOOK_FILES } from './bookFiles'
import { findCatalogContent } from './findCatalogContent'

test('when compared, the content files, their imports and the app’s metadata list the same books', () => {
  const expectedIds = CATALOG_BOOKS.map(({ id }) => id).sort()
  const fileNames = readdirSync(path.join(__dirname, 'books'))

  expect(fileNames.map((name) => path.parse(name).name).sort()).toEqual(expectedIds)
  expect(BOOK_FILES.map(({ id }) => id).sort()).toEqual(expectedIds)
})

test('when the id is not in the catalog, finds no content', () => {
  expect(findCatalogContent('constructor')).toBeNull()
})

describe.each(CATALOG_BOOKS)('$id', ({ id, chapterCount }) => {
  const { chapters, fallbackQuestions } = findCatalogContent(id)
  const tasks = chapters.flatMap((chapter) => chapter.tasks)

  test('when counted, has the chapters that the metadata states', () => {
    expect(chapters).toHaveLength(chapterCount)
  })

  test('when the reader has no job, partner or children, every task is valid', () => {
    expect(tasks.filter((task) => parseTask(task, []) === null)).toEqual([])
  })

  test('when the reader has no job, partner or children, no question assumes one', () => {
    expect(
      fallbackQuestions.filter(({ text, options }) =>
        hasUnsupportedAssumption([text, ...options], []),
      ),
    ).toEqual([])
  })

  test('when completed, reaches all four stats', () => {
    expect(new Set(tasks.map(({ stat }) => stat))).toEqual(new Set(STATS))
  })

  test('when the life question is added, has unique and valid question ids', () => {
    const questionIds = [LIFE_QUESTION_ID, ...fallbackQuestions.map((question) => question.id)]

    expect([...new Set(questionIds)].map((item) => recordIdSchema.parse(item))).toEqual(questionIds)
  })
})

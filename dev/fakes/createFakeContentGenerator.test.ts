import { CATALOG_BOOKS } from '@domain/books'
import { MENTORS } from '@domain/mentors'
import { findCatalogContent } from '@functions/catalog'
import { generateChapters } from '@functions/plans/generateChapters'
import { composeReply } from './content/composeMentorText'
import { composeOutline } from './content/composePlanContent'
import { createFakeContentGenerator } from './createFakeContentGenerator'

const reader = { age: 34, goals: ['habits'], circumstances: [], answers: [] }

const replyData = {
  mentorId: 'marcus-aurelius',
  reader,
  note: 'I lose the most time at the kitchen table. My phone is always there.',
  task: { stem: 'I lose the most time at' },
  nextTask: { genericChecklist: ['Unplug the charger', 'Leave a book in its place'] },
}

test.each(CATALOG_BOOKS)('when $id is personalised, every task passes validation', async (book) => {
  const answers = findCatalogContent(book.id).fallbackQuestions.map(({ text, options }) => ({
    question: text,
    answer: options[0] ?? 'I make coffee',
  }))

  const chapters = await generateChapters({
    generator: createFakeContentGenerator(),
    concurrency: 8,
    book,
    reader: { ...reader, answers },
  })

  expect(chapters.filter(({ fallbackTaskCount }) => fallbackTaskCount > 0)).toEqual([])
})

test.each([
  ['10% happier', 'known'],
  ['The Eleven Ladders of Tuesday', 'unknown'],
])('when the title is "%s", the book is %s', (title, expected) => {
  expect(composeOutline({ book: { title, author: 'Anyone' }, reader }).bookStatus).toBe(expected)
})

test('when replying, restates the note in the second person', () => {
  expect(composeReply(replyData).text).toContain('you lose the most time at the kitchen table')
})

test('when replying, draws a checklist item from the note', () => {
  expect(composeReply(replyData).checklist[0]).toContain('the kitchen table')
})

test('when every mentor replies to one note, no two replies are the same', () => {
  const texts = MENTORS.map(({ id }) => composeReply({ ...replyData, mentorId: id }).text)

  expect(new Set(texts).size).toBe(MENTORS.length)
})

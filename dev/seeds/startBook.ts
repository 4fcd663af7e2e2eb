import { findCatalogBook } from '@domain/books'
import { LIFE_OPTIONS, LIFE_QUESTION_ID } from '@domain/plans'
import { type Answer, getChapterId, type Question } from '@domain/records'
import type { SimulatedUser } from './createSimulatedUser'
import { SHORT_ANSWER } from './sampleTexts'

export interface SeedBook {
  id: string
  title: string
  author: string
}

function createAnswer({ id, kind, options }: Question): Answer {
  if (id === LIFE_QUESTION_ID) return { questionId: id, value: [LIFE_OPTIONS.job] }
  if (kind === 'multi') return { questionId: id, value: options.slice(0, 2) }
  return { questionId: id, value: options[0] ?? SHORT_ANSWER }
}

/** Answers the book's questionnaire, generates its plan and opens its first chapter on `date`. */
export async function startBook(user: SimulatedUser, book: SeedBook, date: string): Promise<void> {
  const options = { useFallback: false, timeZone: user.timeZone }
  const { questionnaireId } = await user.call('generateQuestionnaire', {
    ...options,
    bookId: book.id,
    book: findCatalogBook(book.id) ? null : book,
  })
  const { questions } = await user.readRecords().get('questionnaire', questionnaireId)
  const answers = questions.map(createAnswer)
  await user.call('generatePlan', { ...options, questionnaireId, answers })
  await user.applyAction({
    type: 'openChapter',
    payload: { chapterId: getChapterId(book.id, 1), date, allowanceDate: date },
  })
}

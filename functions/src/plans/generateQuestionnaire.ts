import { assertCanStartBook } from '@domain/access'
import type { CallableRequest, CallableResponse } from '@domain/api'
import { type Book, findCatalogBook } from '@domain/books'
import { AppError } from '@domain/errors'
import { LIFE_QUESTION } from '@domain/plans'
import { getQuestionnaireId, getUser, type Question, type Questionnaire } from '@domain/records'
import type { HandlerContext } from '../callables/Handler'
import { findCatalogContent } from '../catalog'
import { createReaderProfile } from '../model'
import {
  assertNotReserved,
  cancelOnFailure,
  commitReserved,
  commitWithLedger,
} from '../reservations'
import { generateQuestions } from './generateQuestions'
import { assertConsent, isCountedFailure, reserveGeneration } from './generationRules'

type Request = CallableRequest<'generateQuestionnaire'>

function resolveBook({ bookId, book }: Request): Book {
  const catalogBook = findCatalogBook(bookId)
  if (catalogBook) {
    const { id, title, author, goalTags, source } = catalogBook
    return { id, title, author, goalTags, source }
  }
  if (!book) throw new AppError('not-found', 'bookId is not in the catalog and book is missing')
  return { id: bookId, title: book.title, author: book.author, goalTags: [], source: 'generated' }
}

function createQuestionnaire(book: Book, bookQuestions: Question[]): Questionnaire {
  const id = getQuestionnaireId(book.id)
  return {
    type: 'questionnaire',
    id,
    book,
    questions: [LIFE_QUESTION, ...bookQuestions],
    answers: [],
  }
}

export async function generateQuestionnaire(
  context: HandlerContext,
  request: Request,
): Promise<CallableResponse<'generateQuestionnaire'>> {
  const { clock, contentGenerator } = context
  const questionnaireId = getQuestionnaireId(request.bookId)

  const generation = await commitWithLedger(context, async (records, ledger) => {
    if (await records.find('questionnaire', questionnaireId)) return null
    const moment = { timestamp: clock.now(), timeZone: request.timeZone }
    const book = resolveBook(request)
    await assertCanStartBook(records, moment.timestamp)

    const content = findCatalogContent(book.id)
    if (request.useFallback && content) {
      ledger.cancel(questionnaireId)
      records.put(createQuestionnaire(book, content.fallbackQuestions))
      return null
    }

    const user = await getUser(records)
    assertConsent(user)
    if (request.useFallback) throw new AppError('invalid-input', 'useFallback needs a catalog book')
    assertNotReserved(ledger, questionnaireId, moment.timestamp)
    return {
      book,
      reader: createReaderProfile(user, null),
      reservation: await reserveGeneration(ledger, questionnaireId, moment, 'questionnaireCount'),
    }
  })
  if (!generation) return { questionnaireId }

  const { book, reader, reservation } = generation
  const questions = await cancelOnFailure(
    context,
    reservation,
    () => generateQuestions(contentGenerator, book, reader),
    async (error, _records, ledger) => {
      if (isCountedFailure(error)) await ledger.useAllowance(reservation, clock.now())
    },
  )
  await commitReserved(context, reservation, async (records, ledger) => {
    await ledger.useAllowance(reservation, clock.now())
    records.put(createQuestionnaire(book, questions))
  })
  return { questionnaireId }
}

import type { Book } from '@domain/books'
import type { Question } from '@domain/records'
import { findCatalogContent, questionSchema } from '../catalog'
import {
  type ContentGenerator,
  createQuestionnaireRequest,
  generateValidated,
  InvalidOutputError,
  type QuestionnaireOutput,
  type ReaderProfile,
  toBookReference,
} from '../model'
import { assertBookKnown } from './generationRules'
import { hasUnsupportedAssumption } from './hasUnsupportedAssumption'

// The life question brings the total to between 4 and 7.
const MIN_QUESTION_COUNT = 3
const MAX_QUESTION_COUNT = 6

/** Drops invalid questions, and returns null when too few remain. */
function parseQuestions(output: QuestionnaireOutput): Question[] | null {
  const questions = output.questions
    .map((question, index) => ({ ...question, id: `question-${index + 1}` }))
    .flatMap((question) => questionSchema.safeParse(question).data ?? [])
    .filter(({ text, options }) => !hasUnsupportedAssumption([text, ...options], []))
  return questions.length >= MIN_QUESTION_COUNT ? questions.slice(0, MAX_QUESTION_COUNT) : null
}

/** Returns the book's own questions, without the life question. */
export async function generateQuestions(
  generator: ContentGenerator,
  book: Book,
  reader: ReaderProfile,
): Promise<Question[]> {
  const fallbackQuestions = findCatalogContent(book.id)?.fallbackQuestions
  const request = createQuestionnaireRequest({
    book: toBookReference(book),
    reader,
    exampleQuestions: (fallbackQuestions ?? []).map(({ id, ...question }) => question),
  })

  try {
    return await generateValidated(generator, request, (output) => {
      if (!fallbackQuestions) assertBookKnown(output.bookStatus)
      return parseQuestions(output)
    })
  } catch (error) {
    if (fallbackQuestions && error instanceof InvalidOutputError) return fallbackQuestions
    throw error
  }
}

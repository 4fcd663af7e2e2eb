import { composeOutput } from '@dev/fakes/createFakeContentGenerator'
import { createGeneratedBook } from '@domain/books'
import { LIFE_OPTIONS, LIFE_QUESTION_ID } from '@domain/plans'
import { createModelAccount } from './createModelAccount'
import type { ModelRequest, ModelResponse } from './startModelServer'

export const INDEXED_BOOK = createGeneratedBook('10% Happier', 'Dan Harris')

interface PlanAccountOptions {
  bookId?: string
  aiConsent?: boolean
  lifeOptions?: string[]
  typedAnswer?: string
}

/** An account with a questionnaire for `bookId`, and a model that has received no request. */
export async function createPlanAccount({
  bookId = 'deep-work',
  aiConsent = true,
  lifeOptions = [LIFE_OPTIONS.none],
  typedAnswer = 'Tea at seven',
}: PlanAccountOptions = {}) {
  const account = await createModelAccount({ aiConsent })
  const { questionnaireId } = await account.call('generateQuestionnaire', {
    bookId,
    book: INDEXED_BOOK,
    useFallback: !aiConsent,
  })
  account.model.reset()

  const [{ questions }] = account.list('questionnaire')
  const answers = [
    { questionId: LIFE_QUESTION_ID, value: lifeOptions },
    { questionId: questions.find(({ kind }) => kind === 'text').id, value: typedAnswer },
  ]
  return {
    ...account,
    answers,
    generatePlan: (overrides = {}) =>
      account.call('generatePlan', { questionnaireId, answers, useFallback: false, ...overrides }),
    getPlan: () => account.list('plan')[0],
  }
}

/** Answers a chapter request with `changes` applied to its first task. */
export function changeFirstTask({ name, data }: ModelRequest, changes: object): ModelResponse {
  if (name !== 'chapter') return {}
  const { tasks } = composeOutput(name, data) as { tasks: object[] }
  return { output: { tasks: [{ ...tasks[0], ...changes }, ...tasks.slice(1)] } }
}

import { assertCanStartBook } from '@domain/access'
import type { CallableRequest } from '@domain/api'
import type { Book } from '@domain/books'
import { AppError } from '@domain/errors'
import { storePlanContent } from '@domain/plans'
import { getPlanId, getUser, type Plan } from '@domain/records'
import type { HandlerContext } from '../callables/Handler'
import { findCatalogContent } from '../catalog'
import { createReaderProfile, isCrisisAnswer, type ReaderProfile } from '../model'
import { assertNotReserved, commitWithLedger, type Reservation } from '../reservations'
import { assertValidAnswers } from './assertValidAnswers'
import { assertConsent, reserveGeneration } from './generationRules'

type Request = CallableRequest<'generatePlan'>

export interface PlanGeneration {
  book: Book
  reader: ReaderProfile
  reservation: Reservation
}

function createPlan(book: Book, chapterCount: number, now: Date): Plan {
  return {
    type: 'plan',
    id: getPlanId(book.id),
    book,
    status: 'generating',
    failureCode: null,
    isPersonal: true,
    createdAt: now.toISOString(),
    chapterCount,
    generatedChapterCount: 0,
    openedChapterCount: 0,
    unfinishedTaskIds: [],
    lastWorkedAt: null,
    stoppedAt: null,
    finishedOn: null,
  }
}

/** Commits the answers on their own, so that no later refusal loses them. Returns the plan's id. */
export function storeAnswers(context: HandlerContext, request: Request): Promise<string> {
  return commitWithLedger(context, async (records, ledger) => {
    const questionnaire = await records.get('questionnaire', request.questionnaireId)
    const planId = getPlanId(questionnaire.book.id)
    if ((await records.find('plan', planId))?.status === 'ready') return planId

    assertValidAnswers(questionnaire.questions, request.answers)
    if (!request.useFallback) assertNotReserved(ledger, planId, context.clock.now())
    if (request.answers.length > 0) records.put({ ...questionnaire, answers: request.answers })
    return planId
  })
}

/** Reserves a generation. Returns null when the plan is ready without a model call. */
export function startPlan(
  context: HandlerContext,
  request: Request,
): Promise<PlanGeneration | null> {
  return commitWithLedger(context, async (records, ledger) => {
    const moment = { timestamp: context.clock.now(), timeZone: request.timeZone }
    const questionnaire = await records.get('questionnaire', request.questionnaireId)
    const { book, answers } = questionnaire
    const content = findCatalogContent(book.id)
    const plan = createPlan(book, content?.chapters.length ?? 0, moment.timestamp)
    if ((await records.find('plan', plan.id))?.status === 'ready') return null
    await assertCanStartBook(records, moment.timestamp)

    const hasCrisisAnswer = answers.some((answer) => isCrisisAnswer(answer, questionnaire))
    if (content && (request.useFallback || hasCrisisAnswer)) {
      ledger.cancel(plan.id)
      await storePlanContent(records, { ...plan, isPersonal: false }, content.chapters)
      return null
    }

    const user = await getUser(records)
    assertConsent(user)
    if (request.useFallback) throw new AppError('invalid-input', 'useFallback needs a catalog book')
    assertNotReserved(ledger, plan.id, moment.timestamp)
    const reservation = await reserveGeneration(ledger, plan.id, moment, 'planCount')
    records.put(plan)
    return { book, reader: createReaderProfile(user, questionnaire), reservation }
  })
}

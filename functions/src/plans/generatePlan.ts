import { assertCanStartBook } from '@domain/access'
import type { CallableRequest, CallableResponse } from '@domain/api'
import { hasErrorCode } from '@domain/errors'
import { storePlanContent } from '@domain/plans'
import type { PlanFailureCode } from '@domain/records'
import type { HandlerContext } from '../callables/Handler'
import { cancelOnFailure, commitReserved } from '../reservations'
import { readRecords } from '../store'
import { createProgressWriter } from './createProgressWriter'
import { generateChapters } from './generateChapters'
import { isCountedFailure } from './generationRules'
import { type PlanGeneration, startPlan, storeAnswers } from './startPlan'

function getFailureCode(error: unknown): PlanFailureCode {
  if (hasErrorCode(error, 'book-unknown')) return 'book-unknown'
  if (hasErrorCode(error, 'book-unsuitable')) return 'book-unsuitable'
  return 'generation-failed'
}

/** Chapters and tasks are stored in one transaction, so a plan is never partial. */
async function completePlan(
  context: HandlerContext,
  { book, reader, reservation }: PlanGeneration,
): Promise<void> {
  const chapters = await generateChapters({
    generator: context.contentGenerator,
    concurrency: context.modelConcurrency,
    book,
    reader,
    onProgress: createProgressWriter(context, reservation),
  })
  const isPersonal = chapters.some((chapter) => chapter.fallbackTaskCount < chapter.tasks.length)

  await commitReserved(context, reservation, async (records, ledger) => {
    const now = context.clock.now()
    await assertCanStartBook(records, now)
    await ledger.useAllowance(reservation, now)
    const plan = await records.get('plan', reservation.recordId)
    await storePlanContent(records, { ...plan, isPersonal }, chapters)
  })
}

export async function generatePlan(
  context: HandlerContext,
  request: CallableRequest<'generatePlan'>,
): Promise<CallableResponse<'generatePlan'>> {
  const planId = await storeAnswers(context, request)
  const generation = await startPlan(context, request)
  if (!generation) return { planId }

  try {
    await cancelOnFailure(
      context,
      generation.reservation,
      () => completePlan(context, generation),
      async (error, records, ledger) => {
        if (isCountedFailure(error))
          await ledger.useAllowance(generation.reservation, context.clock.now())
        const plan = await records.get('plan', planId)
        const failureCode = getFailureCode(error)
        records.put({ ...plan, status: 'failed', failureCode, generatedChapterCount: 0 })
      },
    )
  } catch (error) {
    // A later call may have replaced this one and finished the plan.
    const plan = await readRecords(context.store, context.userId).find('plan', planId)
    if (plan?.status !== 'ready') throw error
  }
  return { planId }
}

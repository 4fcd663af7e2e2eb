import { mutationOptions, type UseMutationOptions } from '@tanstack/react-query'
import { getLocalValue, removeLocalValue } from '@/data'
import { callServer, getMoment, type Session } from '@/session'
import { getQuestionnaireId } from '@domain/records'
import { type AnswersDraft, getAnswersDraftKey } from './answersDraft'
import {
  type GenerationRequest,
  IN_PROGRESS_RETRY_OPTIONS,
  reportUnexpectedError,
  resolveUseFallback,
} from './generationOptions'

/** Sends the drafted answers. Without a draft, the server uses the answers that it has stored. */
export async function generatePlan(
  session: Session,
  bookId: string,
  request: GenerationRequest,
): Promise<void> {
  const draftKey = getAnswersDraftKey(bookId)
  const draft = await session.database.read((connection) =>
    getLocalValue<AnswersDraft>(connection, draftKey),
  )
  await callServer(session, 'generatePlan', {
    questionnaireId: getQuestionnaireId(bookId),
    answers: draft?.answers ?? [],
    useFallback: await resolveUseFallback(session, bookId, request),
    timeZone: getMoment(session).timeZone,
  })
  await session.database.write((connection) => removeLocalValue(connection, draftKey))
}

/** The key lets the Plan screen observe a generation that another screen started. */
export function generatePlanMutation(
  session: Session,
  bookId: string,
): UseMutationOptions<void, Error, GenerationRequest> {
  return mutationOptions({
    mutationKey: ['generatePlan', bookId],
    mutationFn: (request: GenerationRequest) => generatePlan(session, bookId, request),
    onError: (error) => reportUnexpectedError(session, error),
    ...IN_PROGRESS_RETRY_OPTIONS,
  })
}

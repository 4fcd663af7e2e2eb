import { mutationOptions, type UseMutationOptions } from '@tanstack/react-query'
import { callServer, getMoment, type Session } from '@/session'
import type { Book } from '@domain/books'
import {
  type GenerationRequest,
  IN_PROGRESS_RETRY_OPTIONS,
  reportUnexpectedError,
  resolveUseFallback,
} from './generationOptions'

export async function generateQuestionnaire(
  session: Session,
  { id, title, author, source }: Book,
  request: GenerationRequest,
): Promise<void> {
  await callServer(session, 'generateQuestionnaire', {
    bookId: id,
    book: source === 'generated' ? { title, author } : null,
    useFallback: await resolveUseFallback(session, id, request),
    timeZone: getMoment(session).timeZone,
  })
}

export function generateQuestionnaireMutation(
  session: Session,
  book: Book,
): UseMutationOptions<void, Error, GenerationRequest> {
  return mutationOptions({
    mutationFn: (request: GenerationRequest) => generateQuestionnaire(session, book, request),
    onError: (error) => reportUnexpectedError(session, error),
    ...IN_PROGRESS_RETRY_OPTIONS,
  })
}

import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getQuestionnaireId, type Questionnaire } from '@domain/records'

export function getQuestionnaire(
  { records }: LocalReader,
  bookId: string,
): Promise<Questionnaire | null> {
  return records.find('questionnaire', getQuestionnaireId(bookId))
}

export function questionnaireQuery(
  session: Session,
  bookId: string,
): UseQueryOptions<Questionnaire | null> {
  return queryOptions<Questionnaire | null>({
    queryKey: ['plans', 'questionnaire', bookId],
    queryFn: () => readLocal(session, (reader) => getQuestionnaire(reader, bookId)),
  })
}

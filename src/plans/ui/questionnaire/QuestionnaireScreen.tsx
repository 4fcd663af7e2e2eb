import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { Screen } from '@/ui'
import { questionnaireQuery } from '../../operations/getQuestionnaire'
import { QuestionnaireGeneration } from '../generation/QuestionnaireGeneration'
import { QuestionnaireForm } from './QuestionnaireForm'

export function QuestionnaireScreen({ route }: RouteProps<'Questionnaire'>): ReactElement {
  const { book } = route.params
  const { data: questionnaire } = useQuery(questionnaireQuery(useSession(), book.id))

  if (questionnaire === undefined) return <Screen />
  if (questionnaire === null) return <QuestionnaireGeneration key={book.id} book={book} />
  return <QuestionnaireForm key={book.id} questionnaire={questionnaire} />
}

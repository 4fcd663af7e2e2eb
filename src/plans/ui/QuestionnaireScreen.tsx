import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function QuestionnaireScreen(_props: RouteProps<'Questionnaire'>): ReactNode {
  return null
}

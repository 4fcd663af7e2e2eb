import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function BookCompletionScreen(_props: RouteProps<'BookCompletion'>): ReactNode {
  return null
}

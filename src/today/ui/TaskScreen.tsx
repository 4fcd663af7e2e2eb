import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function TaskScreen(_props: RouteProps<'Task'>): ReactNode {
  return null
}

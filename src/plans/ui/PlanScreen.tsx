import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function PlanScreen(_props: RouteProps<'Plan'>): ReactNode {
  return null
}

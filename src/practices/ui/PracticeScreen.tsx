import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function PracticeScreen(_props: RouteProps<'Practice'>): ReactNode {
  return null
}

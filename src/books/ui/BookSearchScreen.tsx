import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function BookSearchScreen(_props: RouteProps<'BookSearch'>): ReactNode {
  return null
}

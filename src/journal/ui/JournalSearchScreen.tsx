import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function JournalSearchScreen(_props: RouteProps<'JournalSearch'>): ReactNode {
  return null
}

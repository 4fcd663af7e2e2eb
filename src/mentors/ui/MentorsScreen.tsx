import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function MentorsScreen(_props: RouteProps<'Mentors'>): ReactNode {
  return null
}

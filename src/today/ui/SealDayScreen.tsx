import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function SealDayScreen(_props: RouteProps<'SealDay'>): ReactNode {
  return null
}

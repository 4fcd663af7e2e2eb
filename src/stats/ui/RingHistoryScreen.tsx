import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function RingHistoryScreen(_props: RouteProps<'RingHistory'>): ReactNode {
  return null
}

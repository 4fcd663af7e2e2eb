import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function PaywallScreen(_props: RouteProps<'Paywall'>): ReactNode {
  return null
}

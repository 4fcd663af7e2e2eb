import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function SettingsScreen(_props: RouteProps<'Settings'>): ReactNode {
  return null
}

import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function LicencesScreen(_props: RouteProps<'Licences'>): ReactNode {
  return null
}

import type { ReactNode } from 'react'

export function EntitlementRefresher(): ReactNode {
  return null
}

import type { ReactNode } from 'react'

export function WidgetSynchronizer(): ReactNode {
  return null
}

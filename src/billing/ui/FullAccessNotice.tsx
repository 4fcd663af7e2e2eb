import type { ReactNode } from 'react'

export function FullAccessNotice(): ReactNode {
  return null
}

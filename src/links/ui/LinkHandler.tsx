import type { ReactNode } from 'react'

export function LinkHandler(): ReactNode {
  return null
}

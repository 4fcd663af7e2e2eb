import type { ReactNode } from 'react'

export function ManifestScreen(): ReactNode {
  return null
}

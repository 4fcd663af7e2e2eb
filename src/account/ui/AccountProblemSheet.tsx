import type { ReactNode } from 'react'

export function AccountProblemSheet(): ReactNode {
  return null
}

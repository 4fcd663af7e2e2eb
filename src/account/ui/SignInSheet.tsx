import type { ReactNode } from 'react'

export function SignInSheet(_props: { isOpen: boolean; onClose(): void }): ReactNode {
  return null
}

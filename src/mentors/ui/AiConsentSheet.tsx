import type { ReactNode } from 'react'

export function AiConsentSheet(_props: {
  isOpen: boolean
  purpose: 'replies' | 'plan'
  onAccept(): void
  onClose(): void
}): ReactNode {
  return null
}

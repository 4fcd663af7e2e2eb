import type { ReactNode } from 'react'

export function MentorUnlockSheet(): ReactNode {
  return null
}

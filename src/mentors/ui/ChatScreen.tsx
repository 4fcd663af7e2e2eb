import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function ChatScreen(_props: RouteProps<'Chat'>): ReactNode {
  return null
}

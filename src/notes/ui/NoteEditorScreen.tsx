import type { ReactNode } from 'react'
import type { RouteProps } from '@/routes'

export function NoteEditorScreen(_props: RouteProps<'NoteEditor'>): ReactNode {
  return null
}

import type { ReactNode } from 'react'
import type { Chapter } from '@domain/records'

export function OpenChapterButton(_props: {
  chapter: Chapter
  variant?: 'primary' | 'text'
}): ReactNode {
  return null
}

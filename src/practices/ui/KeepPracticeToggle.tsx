import type { ReactNode } from 'react'
import type { Task } from '@domain/records'

export function KeepPracticeToggle(_props: { task: Pick<Task, 'id' | 'title'> }): ReactNode {
  return null
}

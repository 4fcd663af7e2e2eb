import type { ReactNode } from 'react'

export function ExportJournalButton(_props: { variant: 'row' | 'outline' }): ReactNode {
  return null
}

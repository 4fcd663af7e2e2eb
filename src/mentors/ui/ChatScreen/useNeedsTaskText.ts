import { useLingui } from '@lingui/react/macro'
import type { Mentor } from '@domain/mentors'

export function useNeedsTaskText({ shortName }: Mentor): { title: string; message: string } {
  const { t } = useLingui()
  return {
    title: t`First the deed, then the talk`,
    message: t`Finish one task today and you will have three messages with ${shortName}.`,
  }
}

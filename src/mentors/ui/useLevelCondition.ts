import { useLingui } from '@lingui/react/macro'
import { useStatNames } from '@/ui'
import type { UnlockRule } from '@domain/mentors'

/** Returns "Mind level 4". */
export function useLevelCondition({ stat, minLevel }: UnlockRule): string {
  const { t } = useLingui()
  const statName = useStatNames()[stat]
  return t`${statName} level ${minLevel}`
}

import type { Stat } from '@domain/records'
import { useLingui } from '@lingui/react/macro'

export function useStatNames(): Record<Stat, string> {
  const { t } = useLingui()
  return { body: t`Body`, mind: t`Mind`, soul: t`Soul`, spirit: t`Spirit` }
}

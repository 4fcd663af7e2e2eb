import { useLingui } from '@lingui/react/macro'
import type { Stat } from '@domain/records'

export function useStatNames(): Record<Stat, string> {
  const { t } = useLingui()
  return { body: t`Body`, mind: t`Mind`, soul: t`Soul`, spirit: t`Spirit` }
}

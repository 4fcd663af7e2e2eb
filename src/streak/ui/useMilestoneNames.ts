import { useLingui } from '@lingui/react/macro'
import type { Milestone } from '@domain/progress'

export function useMilestoneNames(): Record<Milestone['id'], string> {
  const { t } = useLingui()
  return { spark: t`The Spark`, flame: t`The Flame`, blaze: t`The Blaze` }
}

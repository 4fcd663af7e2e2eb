import { t } from '@lingui/core/macro'
import { formatDateWithYear } from '@/intl'
import type { Subscription } from '../operations/getAccess'

export function describeSubscription({ endDate, plan, willRenew }: Subscription): string {
  const date = formatDateWithYear(endDate)
  if (!willRenew) return t`Cancelled, ends ${date}`
  return plan === 'yearly' ? t`Yearly, renews on ${date}` : t`Monthly, renews on ${date}`
}

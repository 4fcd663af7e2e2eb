import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import { getErrorMessage } from '@/intl'
import { useSession } from '@/session'
import { playHaptic } from '@/ui'
import { hasErrorCode } from '@domain/errors'
import type { BillingPlan } from '@domain/records'
import { purchasePlan } from '../operations/purchasePlan'
import type { BillingMessage } from './useRestorePurchase'

interface Purchase {
  start(plan: BillingPlan): void
  reset(): void
  isPending: boolean
  /** The store has charged, and the server has not verified the receipt. */
  isUnconfirmed: boolean
  /** Null after a completed or cancelled purchase. */
  result: BillingMessage | null
}

export function usePurchase(): Purchase {
  const { t } = useLingui()
  const session = useSession()
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: (plan: BillingPlan) => purchasePlan(session, plan),
    onSuccess: (outcome) => outcome === 'purchased' && playHaptic('success'),
    onError: () => playHaptic('warning'),
  })

  function getResult(): BillingMessage | null {
    if (hasErrorCode(error, 'purchase-failed', 'offline')) {
      const title = t`The purchase didn’t go through.`
      const message = t`Check your connection and your payment method, then try again.`
      return { kind: 'error', title, message }
    }
    if (error) return { kind: 'error', message: getErrorMessage(error) }
    if (data === 'pending') {
      const title = t`Your purchase is waiting for approval.`
      return { kind: 'info', title, message: t`Plus starts once the store confirms it.` }
    }
    if (data === 'unconfirmed') {
      const message = t`We couldn’t confirm it just now and will keep trying. You won’t pay twice.`
      return { kind: 'info', title: t`The store has your payment.`, message }
    }
    return null
  }

  return {
    start: mutate,
    reset,
    isPending,
    isUnconfirmed: data === 'unconfirmed',
    result: getResult(),
  }
}

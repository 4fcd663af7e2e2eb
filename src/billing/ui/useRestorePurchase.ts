import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import { getErrorMessage } from '@/intl'
import { useSession } from '@/session'
import { playHaptic } from '@/ui'
import { hasErrorCode } from '@domain/errors'
import { restorePurchase } from '../operations/restorePurchase'

export interface BillingMessage {
  kind: 'info' | 'error'
  title?: string
  message: string
}

export interface Restoration {
  start(): void
  reset(): void
  isPending: boolean
  /** Every finished attempt has one. */
  result: BillingMessage | null
}

export function useRestorePurchase(): Restoration {
  const { t } = useLingui()
  const session = useSession()
  const mutation = useMutation({
    mutationFn: () => restorePurchase(session),
    onSuccess: (isRestored) => isRestored && playHaptic('success'),
    onError: () => playHaptic('warning'),
  })

  function getResult(): BillingMessage | null {
    if (hasErrorCode(mutation.error, 'purchase-failed')) {
      return { kind: 'error', message: t`The store didn’t answer. Try again in a moment.` }
    }
    if (mutation.error) return { kind: 'error', message: getErrorMessage(mutation.error) }
    if (!mutation.isSuccess) return null
    if (mutation.data) {
      return { kind: 'info', title: t`Purchase restored.`, message: t`Heartwood Plus is active.` }
    }
    return {
      kind: 'info',
      title: t`No active subscription found.`,
      message: t`Check that this phone uses the store account that paid.`,
    }
  }

  return {
    start: () => mutation.mutate(),
    reset: mutation.reset,
    isPending: mutation.isPending,
    result: getResult(),
  }
}

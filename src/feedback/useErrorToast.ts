import { getErrorMessage } from '@/intl'
import { useServices } from '@/services'
import { playHaptic, showToast } from '@/ui'
import { AppError } from '@domain/errors'

/** Returns an `onError` for a mutation whose screen has no place for an inline message. */
export function useErrorToast(): (error: unknown) => void {
  const { crashReporter } = useServices()
  return (error) => {
    if (!(error instanceof AppError)) crashReporter.reportError(error)
    playHaptic('warning')
    showToast({ message: getErrorMessage(error) })
  }
}

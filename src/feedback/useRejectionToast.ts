import { useEffect } from 'react'
import { getErrorMessage } from '@/intl'
import { useSyncStatus } from '@/session'
import { showToast } from '@/ui'
import { AppError } from '@domain/errors'

/** Tells the user when the server refuses a change that the device had accepted. */
export function useRejectionToast(): void {
  const rejection = useSyncStatus((status) => status.rejection)
  useEffect(() => {
    if (rejection) showToast({ message: getErrorMessage(new AppError(rejection.code)) })
  }, [rejection])
}

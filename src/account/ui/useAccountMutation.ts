import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useServices } from '@/services'
import { useSyncStatus } from '@/session'
import type { SyncStatus } from '@/sync'
import { playHaptic } from '@/ui'
import { AppError } from '@domain/errors'

const MUTATION_KEY = ['account']

/** A mutation that changes who is signed in. `onSuccess` runs even if the session has ended. */
export function useAccountMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
): UseMutationResult<Result, Error, Variables> {
  const { crashReporter } = useServices()
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn,
    onSuccess,
    onError(error) {
      if (!(error instanceof AppError)) crashReporter.reportError(error)
      playHaptic('warning')
    },
  })
}

/** Null during an account mutation, which makes background sync fail until it ends. */
export function useAccountProblem(): SyncStatus['accountProblem'] {
  const accountProblem = useSyncStatus((status) => status.accountProblem)
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0 ? null : accountProblem
}

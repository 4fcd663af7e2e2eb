import { useMutationState } from '@tanstack/react-query'
import { useSession } from '@/session'
import type { ErrorCode } from '@domain/errors'
import type { Plan } from '@domain/records'
import { generatePlanMutation } from '../../operations/generatePlan'
import { getErrorCode } from './GenerationFailure'
import { usePlanPolling } from './usePlanPolling'

/** Returns why the plan of `bookId` is not ready, or null while it is generating. */
export function usePlanFailure(bookId: string, plan: Plan | null): ErrorCode | null {
  const { mutationKey } = generatePlanMutation(useSession(), bookId)
  // After a relaunch there is no call, and only the stored plan tells what happened.
  const call = useMutationState({ filters: { mutationKey } }).at(-1)
  const { hasTimedOut } = usePlanPolling(plan, call?.status === 'pending')

  if (call?.error) return getErrorCode(call.error)
  if (call) return null
  if (plan?.status !== 'generating') return plan?.failureCode ?? 'generation-failed'
  return hasTimedOut ? 'timeout' : null
}

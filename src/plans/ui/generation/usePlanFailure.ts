import { useIsFocused } from '@react-navigation/native'
import { useMutationState } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useSession } from '@/session'
import type { ErrorCode } from '@domain/errors'
import type { Plan } from '@domain/records'
import { generatePlanMutation } from '../../operations/generatePlan'
import { GENERATION_TIMEOUT_MS } from '../../operations/generationOptions'
import { getErrorCode } from './GenerationFailure'

const POLL_INTERVAL_MS = 1000
/** The server can still finish after the app's timeout, so polling outlasts that. */
const MAX_POLL_DURATION_MS = 2 * GENERATION_TIMEOUT_MS

/**
 * Returns why the plan of `bookId` is not ready, or null while it is generating. It pulls the
 * plan's progress while the screen is focused.
 */
export function usePlanFailure(bookId: string, plan: Plan | null): ErrorCode | null {
  const session = useSession()
  const isFocused = useIsFocused()
  const [now, setNow] = useState(() => session.services.clock.now())
  const { mutationKey } = generatePlanMutation(session, bookId)
  // After a relaunch there is no call, and only the stored plan tells what happened.
  const call = useMutationState({ filters: { mutationKey } }).at(-1)
  const isCalling = call?.status === 'pending'
  const elapsedMs =
    plan?.status === 'generating' ? now.getTime() - Date.parse(plan.createdAt) : null
  const isPolling =
    isFocused && (isCalling || (elapsedMs !== null && elapsedMs < MAX_POLL_DURATION_MS))

  useEffect(() => {
    if (!isPolling) return
    const interval = setInterval(() => {
      session.sync.requestSync()
      setNow(session.services.clock.now())
    }, POLL_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [session, isPolling])

  if (call?.error) return getErrorCode(call.error)
  if (call) return null
  if (elapsedMs === null) return plan?.failureCode ?? 'generation-failed'
  return elapsedMs < GENERATION_TIMEOUT_MS ? null : 'timeout'
}

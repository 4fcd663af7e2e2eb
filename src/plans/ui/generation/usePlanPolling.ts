import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useSession } from '@/session'
import type { Plan } from '@domain/records'
import { GENERATION_TIMEOUT_MS } from '../../operations/generationOptions'

const POLL_INTERVAL_MS = 1000
/** The server can still finish after the app's timeout, so polling outlasts that. */
const MAX_POLL_DURATION_MS = 2 * GENERATION_TIMEOUT_MS

/** Pulls a generating plan's progress while the screen is focused. */
export function usePlanPolling(plan: Plan | null, isCalling = false): { hasTimedOut: boolean } {
  const session = useSession()
  const isFocused = useIsFocused()
  const [now, setNow] = useState(() => session.services.clock.now())
  const isGenerating = plan?.status === 'generating'
  const elapsedMs = isGenerating ? now.getTime() - Date.parse(plan.createdAt) : 0
  const isPolling = isFocused && (isCalling || (isGenerating && elapsedMs < MAX_POLL_DURATION_MS))

  useEffect(() => {
    if (!isPolling) return
    const interval = setInterval(() => {
      session.sync.requestSync()
      setNow(session.services.clock.now())
    }, POLL_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [session, isPolling])

  return { hasTimedOut: elapsedMs >= GENERATION_TIMEOUT_MS }
}

import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useIsOnline, useSession } from '@/session'
import { refreshEntitlement } from '../operations/refreshEntitlement'

/** Refreshes the entitlement at launch, on resume and on reconnection. */
export function EntitlementRefresher(): null {
  const session = useSession()
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isOnline) return
    // A failed refresh changes nothing, and the next resume repeats it.
    const refresh = (): void => void refreshEntitlement(session).catch(() => undefined)
    refresh()
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh()
    })
    return () => subscription.remove()
  }, [session, isOnline])

  return null
}

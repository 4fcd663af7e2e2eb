import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, Suspense, useEffect } from 'react'
import { AppState } from 'react-native'
import { refreshQueries, type Session, SessionContext } from '@/session'

interface SessionProviderProps {
  session: Session
  children: ReactNode
}

/** Provides `session`, refreshes time-dependent queries as the clock runs, and syncs on resume. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  useEffect(() => {
    const refresh = (): void => void refreshQueries(session.queryClient, [])
    const unsubscribeFromClock = session.services.clock.subscribe(refresh)
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return
      refresh()
      session.sync.requestSync()
    })
    return () => {
      unsubscribeFromClock()
      appStateSubscription.remove()
    }
  }, [session])

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <Suspense>{children}</Suspense>
      </QueryClientProvider>
    </SessionContext>
  )
}

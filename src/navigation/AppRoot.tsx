import { QueryClientProvider } from '@tanstack/react-query'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type ReactNode, useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { OnboardingNavigator } from '@/onboarding'
import { createQueryClient, useSessionStore } from '@/session'
import { SessionProvider } from './SessionProvider'
import { SessionRoot } from './SessionRoot'
import { StorageErrorScreen } from './StorageErrorScreen'
import { ThemedNavigationContainer } from './ThemedNavigationContainer'

const NEW_ACCOUNT_STATE = { routes: [{ name: 'Tabs' }, { name: 'BookSearch' }] }

/** Chooses between onboarding and the open account. */
export function AppRoot(): ReactNode {
  const sessionStore = useSessionStore()
  const state = useStore(sessionStore.state)
  const [signedOutQueryClient] = useState(createQueryClient)
  const isLoading = state.status === 'loading'

  useEffect(() => {
    if (!isLoading) hideSplashScreen()
  }, [isLoading])

  switch (state.status) {
    case 'loading':
      return null
    case 'failed':
      return <StorageErrorScreen onRetry={sessionStore.restore} />
    case 'signedOut':
      return (
        <QueryClientProvider client={signedOutQueryClient}>
          <ThemedNavigationContainer>
            <OnboardingNavigator />
          </ThemedNavigationContainer>
        </QueryClientProvider>
      )
    case 'ready':
      return (
        <SessionProvider key={state.session.userId} session={state.session}>
          <SessionRoot initialState={state.isNewAccount ? NEW_ACCOUNT_STATE : undefined} />
        </SessionProvider>
      )
  }
}

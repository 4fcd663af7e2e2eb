import { preventAutoHideAsync } from 'expo-splash-screen'
import { type ReactElement, useEffect, useState } from 'react'
import { AppRoot } from '@/navigation'
import type { Services } from '@/services'
import { createSessionStore } from '@/session'
import type { ThemeName } from '@/ui'
import { AppProviders } from './AppProviders'

void preventAutoHideAsync()

interface AppProps {
  services: Services
  themeOverride?: ThemeName | null
}

export function App({ services, themeOverride }: AppProps): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services))

  useEffect(() => {
    void sessionStore.restore()
    return () => void sessionStore.close()
  }, [sessionStore])

  return (
    <AppProviders services={services} sessionStore={sessionStore} themeOverride={themeOverride}>
      <AppRoot />
    </AppProviders>
  )
}

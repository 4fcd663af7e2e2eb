import { type ReactElement, type ReactNode, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { AppearanceContext, createAppearanceStore, useThemeName } from '@/appearance'
import { IntlProvider } from '@/intl'
import { type Services, ServicesContext, useServices } from '@/services'
import { type SessionStore, SessionStoreContext } from '@/session'
import { ErrorBoundary, type ThemeName, ThemeProvider, ToastHost, useAppFonts } from '@/ui'

interface ThemedRootProps {
  /** Replaces the theme that the user's preference and the time of day would give. */
  themeOverride?: ThemeName | null
  children: ReactNode
}

function ThemedRoot({ themeOverride, children }: ThemedRootProps): ReactElement {
  const { crashReporter } = useServices()
  const themeName = useThemeName()
  return (
    <ThemeProvider themeName={themeOverride ?? themeName}>
      <ErrorBoundary onError={crashReporter.reportError}>{children}</ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  )
}

interface AppProvidersProps extends ThemedRootProps {
  services: Services
  sessionStore: SessionStore
}

/** Renders nothing until the fonts and the stored theme have loaded. */
export function AppProviders({ services, sessionStore, ...props }: AppProvidersProps): ReactNode {
  const [appearanceStore] = useState(() => createAppearanceStore(services.keyValueStorage))
  const isAppearanceLoaded = useStore(appearanceStore, (state) => state.isLoaded)
  const areFontsLoaded = useAppFonts()
  if (!isAppearanceLoaded || !areFontsLoaded) return null

  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        <AppearanceContext value={appearanceStore}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <IntlProvider>
                  <ThemedRoot {...props} />
                </IntlProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </AppearanceContext>
      </SessionStoreContext>
    </ServicesContext>
  )
}

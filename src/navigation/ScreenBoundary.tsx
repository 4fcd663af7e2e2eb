import { useNavigation } from '@react-navigation/native'
import { QueryErrorResetBoundary } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { useServices } from '@/services'
import { ErrorBoundary } from '@/ui'

/** Confines a failed render or query to one screen, with a retry. */
function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices()
  const navigation = useNavigation()
  const isPushed = navigation.getState()?.type === 'stack' && navigation.canGoBack()
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary
          onError={crashReporter.reportError}
          onReset={reset}
          onBack={isPushed ? navigation.goBack : undefined}
        >
          {children}
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  )
}

/** A navigator's `screenLayout`. */
export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>
}

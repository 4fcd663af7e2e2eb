import { useLingui } from '@lingui/react/macro'
import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary'
import { Button } from '../controls/Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

interface ErrorBoundaryProps {
  onError: (error: unknown) => void
  /** Runs before the retry renders `children` again. */
  onReset?: () => void
  /** Adds a back button to the retry screen. */
  onBack?: () => void
  children: ReactNode
}

/** Replaces `children` with a retry screen when rendering throws. */
export function ErrorBoundary({
  onError,
  onReset,
  onBack,
  children,
}: ErrorBoundaryProps): ReactElement {
  return (
    <ReactErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <RetryScreen onRetry={resetErrorBoundary} onBack={onBack} />
      )}
      onError={(error) => onError(error)}
      onReset={onReset}
    >
      {children}
    </ReactErrorBoundary>
  )
}

function RetryScreen({
  onRetry,
  onBack,
}: {
  onRetry: () => void
  onBack?: () => void
}): ReactElement {
  const { t } = useLingui()
  return (
    <Screen
      navigationBar={onBack && { onBack }}
      footer={<Button icon="refresh-cw" label={t`Try again`} onPress={onRetry} />}
    >
      <EmptyState
        icon="book-open"
        title={t`This page didn’t open`}
        message={t`Your notes and progress are safe. Try again, and if it keeps happening, close and reopen Heartwood.`}
      />
    </Screen>
  )
}

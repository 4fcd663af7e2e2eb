import { useLingui } from '@lingui/react/macro'
import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { Button } from '../controls/Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

interface ErrorBoundaryProps {
  onError: (error: unknown) => void
  /** Runs before the retry renders `children` again. */
  onReset?: () => void
  children: ReactNode
}

/** Replaces `children` with a retry screen when rendering throws. */
export function ErrorBoundary({ onError, onReset, children }: ErrorBoundaryProps): ReactElement {
  return (
    <ReactErrorBoundary
      FallbackComponent={RetryScreen}
      onError={(error) => onError(error)}
      onReset={onReset}
    >
      {children}
    </ReactErrorBoundary>
  )
}

function RetryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLingui()
  return (
    <Screen footer={<Button icon="refresh-cw" label={t`Try again`} onPress={resetErrorBoundary} />}>
      <EmptyState
        icon="book-open"
        title={t`This page didn’t open`}
        message={t`Your notes and progress are safe. Try again, and if it keeps happening, close and reopen Heartwood.`}
      />
    </Screen>
  )
}

import { captureException, init } from '@sentry/react-native'
import type { CrashReporter } from '@/services'
import { redactEvent } from './redactEvent'

/** Starts Sentry, which also reports unhandled errors. Without `dsn`, nothing starts or is sent. */
export function createCrashReporter(dsn?: string | null): CrashReporter {
  if (!dsn) return { reportError: () => undefined }

  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console output, URLs and control labels. The native SDKs obey this limit too.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  })
  return { reportError: (error) => void captureException(error) }
}

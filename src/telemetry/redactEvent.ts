import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native'
import { AppError } from '@domain/errors'

const NATIVE_PLATFORMS = ['cocoa', 'java']
const BUNDLE_FILE_NAME = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/

/**
 * `error.stack` starts with the message, and a message line such as "at home" parses as a frame.
 * A JavaScript frame therefore keeps only its position, from which the source map restores the rest.
 */
function redactFrame(frame: StackFrame): StackFrame {
  if (NATIVE_PLATFORMS.includes(frame.platform ?? '')) return frame
  const { filename = '', lineno, colno, in_app } = frame
  return BUNDLE_FILE_NAME.test(filename) ? { filename, lineno, colno, in_app } : {}
}

function redactException({ type, mechanism, stacktrace }: Exception, value: string): Exception {
  return {
    type,
    value,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(redactFrame) },
  }
}

/** Copies an allowlist of fields, so a field that a later SDK version adds cannot carry user text. */
export function redactEvent(event: ErrorEvent, hint: { originalException?: unknown }): ErrorEvent {
  const { originalException } = hint
  const value = originalException instanceof AppError ? originalException.code : '[redacted]'

  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app: event.contexts?.app, device: event.contexts?.device, os: event.contexts?.os },
    exception: { values: event.exception?.values?.map((item) => redactException(item, value)) },
  }
}

import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https'
import type { CallableName } from '@domain/api'
import { handlers } from './callables/handlers'
import { runCallable } from './callables/runCallable'
import { toHttpsError } from './callables/toHttpsError'
import type { ServerServices } from './services/ServerServices'

const MAX_INSTANCES = 20

type Callable = CallableFunction<unknown, Promise<unknown>>

/** `getServices` runs per request, because secrets cannot be read while functions are deployed. */
export function createFunctions(
  getServices: () => ServerServices,
  options: Pick<CallableOptions, 'secrets'> = {},
): Record<CallableName, Callable> {
  function createCallable(name: CallableName): Callable {
    const { timeoutSeconds } = handlers[name]
    return onCall({ ...options, timeoutSeconds, maxInstances: MAX_INSTANCES }, async (request) => {
      try {
        return await runCallable(getServices(), name, request.auth?.uid ?? null, request.data)
      } catch (error) {
        throw toHttpsError(name, error)
      }
    })
  }

  const names = Object.keys(handlers) as CallableName[]
  const entries = names.map((name) => [name, createCallable(name)])
  return Object.fromEntries(entries) as Record<CallableName, Callable>
}

import { AsyncLocalStorage } from 'node:async_hooks'
import type { HttpsFunction } from 'firebase-functions/https'
import type { ServerControls } from './devProtocol'

const DEFAULT_CONTROLS: ServerControls = { clockOffsetMs: 0, modelMode: 'normal' }

const controlsStorage = new AsyncLocalStorage<Partial<ServerControls> | undefined>()

export function getRequestControls(): ServerControls {
  return { ...DEFAULT_CONTROLS, ...controlsStorage.getStore() }
}

/** Makes each request's `devControls` available to `getRequestControls` while it runs. */
export function withRequestControls<Functions extends Record<string, HttpsFunction>>(
  functions: Functions,
): Functions {
  const entries = Object.entries(functions).map(([name, httpsFunction]) => [
    name,
    // A proxy keeps the endpoint metadata that the emulator reads from the function.
    new Proxy(httpsFunction, {
      apply: (target, _this, [request, response]: Parameters<HttpsFunction>) =>
        controlsStorage.run(request.body?.data?.devControls, target, request, response),
    }),
  ])
  return Object.fromEntries(entries)
}

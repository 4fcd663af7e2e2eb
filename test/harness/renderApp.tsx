import { notifyManager } from '@tanstack/react-query'
import { act, render } from '@testing-library/react-native'
import { App } from '@/App'
import { AppProviders } from '@/AppProviders'
import { SessionProvider, SessionRoot } from '@/navigation'
import type { StackRoutes } from '@/routes'
import type { Services } from '@/services'
import { createSessionStore } from '@/session'
import type { TestDevice } from './createTestDevice'

// A query notifies its components from a timer, which can fire between a test's awaits.
notifyManager.setNotifyFunction((notify) => act(notify))

/** Lets pending SQLite reads and the renders that follow them finish. */
export function flushUpdates(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, 20)))
}

/** Launches the whole app, with background sync, on whatever `services` has stored. */
export async function renderApp(services: Services) {
  const view = render(<App services={services} />)
  await flushUpdates()
  return view
}

/** Renders the device's session with a route above the tabs. It syncs only on `device.sync()`. */
export async function renderRoute<Name extends keyof StackRoutes>(
  device: TestDevice,
  name: Name,
  params?: StackRoutes[Name],
) {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }]
  const view = render(
    <AppProviders services={device.services} sessionStore={createSessionStore(device.services)}>
      <SessionProvider session={device.session}>
        <SessionRoot initialState={{ routes }} />
      </SessionProvider>
    </AppProviders>,
  )
  await flushUpdates()
  return view
}

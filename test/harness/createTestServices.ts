import { randomUUID } from 'node:crypto'
import type { Services } from '@/services'
import { createFakeBilling } from '@dev/fakes/createFakeBilling'
import { createFakeConnectivity } from '@dev/fakes/createFakeConnectivity'
import { createFakeIdentityProvider } from '@dev/fakes/createFakeIdentityProvider'
import { createFakeLinks } from '@dev/fakes/createFakeLinks'
import { createFakeReminders } from '@dev/fakes/createFakeReminders'
import { createFakeSharing } from '@dev/fakes/createFakeSharing'
import { createFakeWidgetStorage } from '@dev/fakes/createFakeWidgetStorage'
import { createMemoryKeyValueStorage } from '@dev/fakes/createMemoryKeyValueStorage'
import { createSqlJsStorage } from '@dev/fakes/createSqlJsStorage'
import { createTestAuthentication } from './createTestAuthentication'
import { createTestBackend } from './createTestBackend'
import type { TestServer } from './createTestServer'

export type TestServices = ReturnType<typeof createTestServices>

/** One device: real SQLite, fakes for the rest. It shares the server's clock unless given one. */
export function createTestServices(
  server: TestServer,
  { userId = null as string | null, clock = server.clock } = {},
) {
  const authentication = createTestAuthentication(server, userId)
  const connectivity = createFakeConnectivity()
  const reportedErrors: unknown[] = []

  const services = {
    authentication,
    backend: createTestBackend(server, authentication, connectivity.isConnected),
    billing: createFakeBilling({
      clock,
      getUserId: authentication.getUserId,
      ledger: server.ledger,
    }),
    clock,
    configuration: {
      aiProviderName: 'Example AI',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      subscriptionsUrl: 'https://example.com/subscriptions',
    },
    connectivity,
    crashReporter: { reportError: (error: unknown) => void reportedErrors.push(error) },
    createId: (): string => randomUUID(),
    identityProvider: createFakeIdentityProvider(),
    keyValueStorage: createMemoryKeyValueStorage(),
    links: createFakeLinks(),
    reminders: createFakeReminders(),
    sharing: createFakeSharing(),
    sqlStorage: createSqlJsStorage(),
    tilt: { subscribe: () => () => undefined },
    TimePicker: () => null,
    widgetStorage: createFakeWidgetStorage(),
  } satisfies Services

  return { ...services, reportedErrors }
}

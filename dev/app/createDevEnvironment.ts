import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import type { Configuration, Services } from '@/services'
import { createFakeBilling, type FakeBilling } from '../fakes/createFakeBilling'
import { createFakeConnectivity } from '../fakes/createFakeConnectivity'
import { createFakeIdentityProvider } from '../fakes/createFakeIdentityProvider'
import { createFakeReminders, type FakeReminders } from '../fakes/createFakeReminders'
import { createPurchaseLedger, type PurchaseLedger } from '../fakes/createPurchaseLedger'
import { controlsStore, updateControls } from './controlsStore'
import { createDevClock } from './createDevClock'
import { createEmulatorServices, type EmulatorServices } from './createEmulatorServices'
import type { DevControls } from './devControls'
import { devStorage, trackDatabases } from './installation'
import type { PlatformServices } from './PlatformServices'

const CONFIGURATION: Configuration = {
  aiProviderName: 'Example AI',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  subscriptionsUrl: 'https://example.com/subscriptions',
}

export interface DevEnvironment {
  services: Services & { billing: FakeBilling; reminders: FakeReminders }
  callDevFunction: EmulatorServices['callDevFunction']
}

/** The ledger is kept by the dev functions, so that every device and the verifier share it. */
function createRemoteLedger({ callDevFunction }: EmulatorServices): PurchaseLedger {
  return createPurchaseLedger({
    getItem: (key) => callDevFunction('devReadLedger', { key }),
    setItem: async (key, value) => void (await callDevFunction('devWriteLedger', { key, value })),
  })
}

export function createDevEnvironment(platform: PlatformServices): DevEnvironment {
  const emulatorServices = createEmulatorServices(platform)
  const { authentication, backend, callDevFunction } = emulatorServices
  const clock = createDevClock()
  const connectivity = createFakeConnectivity()
  const identityProvider = createFakeIdentityProvider()
  const reminders = createFakeReminders(
    () => void updateControls({ notificationPermission: 'granted' }),
  )
  const billing = createFakeBilling({
    clock,
    getUserId: authentication.getUserId,
    ledger: createRemoteLedger(emulatorServices),
    storeAccount: devStorage,
  })

  function applyControls(controls: DevControls): void {
    billing.setMode(controls.billingMode)
    connectivity.setConnected(controls.isConnected)
    identityProvider.setMode(controls.signInMode)
    identityProvider.setTestLogin(controls.testLogin)
    reminders.setPermission(controls.notificationPermission)
  }
  applyControls(controlsStore.getState())
  controlsStore.subscribe(applyControls)

  return {
    services: {
      ...platform.services,
      authentication,
      backend,
      billing,
      clock,
      configuration: CONFIGURATION,
      connectivity,
      crashReporter: { reportError: (error) => console.error(error) },
      createId: randomUUID,
      identityProvider,
      keyValueStorage: AsyncStorage,
      reminders,
      sqlStorage: trackDatabases(platform.services.sqlStorage),
    },
    callDevFunction,
  }
}

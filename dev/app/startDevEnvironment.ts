import { ACTIVE_USER_ID_KEY, closeSession, openSession } from '@/session'
import type { SeedName } from '../seeds/seedNames'
import { controlsStore, loadControls, updateControls } from './controlsStore'
import { createDevApi } from './createDevApi'
import { createDevEnvironment, type DevEnvironment } from './createDevEnvironment'
import type { LaunchOptions } from './devControls'
import { removeAppData } from './installation'
import type { PlatformServices } from './PlatformServices'

/**
 * sql.js does not resolve on a phone, nor op-sqlite in a browser. The condition is inside
 * `import()` because a development export bundles both branches of an `if`.
 */
async function loadPlatformServices(launchOptions: LaunchOptions): Promise<PlatformServices> {
  const platform: { createPlatformServices(options: LaunchOptions): PlatformServices } =
    await import(process.env.EXPO_OS === 'web' ? './previewPlatform' : './phonePlatform')
  return platform.createPlatformServices(launchOptions)
}

/** Signs in as a new guest, has the server write the seed, and pulls all of it. */
async function installSeed(
  { services, callDevFunction }: DevEnvironment,
  seedName: SeedName,
): Promise<void> {
  const userId = await services.authentication.signInAsGuest()
  await callDevFunction('devLoadSeed', { seedName, timeZone: services.clock.getTimeZone() })
  const session = await openSession(services, userId)
  await session.sync.synchronize()
  await closeSession(session)
  await services.keyValueStorage.setItem(ACTIVE_USER_ID_KEY, userId)
}

/** Builds the services and applies the launch options, before the app mounts. */
export async function startDevEnvironment(): Promise<DevEnvironment> {
  await loadControls()
  const { launchOptions } = controlsStore.getState()
  await updateControls({ launchOptions: {} })

  const platform = await loadPlatformServices(launchOptions)
  // Firebase reads the stored session as soon as the environment is created.
  if (launchOptions.reinstall || launchOptions.seedName) {
    await removeAppData(platform.services.sqlStorage)
  }
  const environment = createDevEnvironment(platform)
  if (launchOptions.seedName) await installSeed(environment, launchOptions.seedName)

  if (platform.previewFakes) window.heartwoodDev = createDevApi(environment, platform.previewFakes)
  return environment
}

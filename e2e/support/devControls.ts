import type { Page } from '@playwright/test'
import type { DevApi } from '@dev/app/DevApi'
import {
  CONTROLS_KEY,
  type DevControls,
  getClockOffsetMs,
  type LaunchOptions,
} from '@dev/app/devControls'
import type { StoreEvent } from '@dev/fakes/createFakeBilling'
import type { SeedName } from '@dev/seeds/seedNames'

const START_TIMEOUT_MS = 90_000

export type InitialControls = Partial<DevControls> & { time?: string }

/** Resolves when the launch options are applied and the app is about to mount. */
export async function waitForDevApi(page: Page): Promise<void> {
  await page.waitForFunction(() => window.heartwoodDev, null, { timeout: START_TIMEOUT_MS })
}

async function callDevApi<Name extends keyof DevApi>(
  page: Page,
  name: Name,
  ...parameters: Parameters<DevApi[Name]>
): Promise<Awaited<ReturnType<DevApi[Name]>>> {
  await waitForDevApi(page)
  return page.evaluate(
    (call) => Reflect.apply(window.heartwoodDev![call.name], null, call.values),
    {
      name: name as keyof DevApi,
      values: parameters as unknown[],
    },
  )
}

/** Call before the first `page.goto`. `launchOptions.seedName` starts the app on a seed. */
export async function setInitialControls(page: Page, { time, ...controls }: InitialControls) {
  const json = JSON.stringify({ clockOffsetMs: time ? getClockOffsetMs(time) : 0, ...controls })
  await page.addInitScript(
    ([key, value]) => {
      if (location.protocol === 'http:' && !localStorage.getItem(key)) {
        localStorage.setItem(key, value)
      }
    },
    [CONTROLS_KEY, json] as const,
  )
}

export const updateControls = (page: Page, changes: Partial<DevControls>) =>
  callDevApi(page, 'updateControls', changes)

/** `time` is ISO 8601. The clock keeps running from there, for the app and the server. */
export const setTime = (page: Page, time: string) => callDevApi(page, 'setTime', time)

export const getTime = (page: Page) => callDevApi(page, 'getTime')

export const setConnected = (page: Page, isConnected: boolean) =>
  updateControls(page, { isConnected })

export const setModelMode = (page: Page, modelMode: DevControls['modelMode']) =>
  updateControls(page, { modelMode })

export const setBillingMode = (page: Page, billingMode: DevControls['billingMode']) =>
  updateControls(page, { billingMode })

export const setSignInMode = (page: Page, signInMode: DevControls['signInMode']) =>
  updateControls(page, { signInMode })

export const setThemeOverride = (page: Page, themeOverride: DevControls['themeOverride']) =>
  updateControls(page, { themeOverride })

/** Ends the app's process and starts it again. */
export async function relaunch(page: Page, launchOptions: LaunchOptions = {}) {
  await updateControls(page, { launchOptions })
  await page.reload()
  await waitForDevApi(page)
}

/** Starts again as a new guest whose history ends on the morning of the clock's date. */
export const loadSeed = (page: Page, seedName: SeedName) => relaunch(page, { seedName })

/** Keeps the controls and the simulated store account. */
export const reinstall = (page: Page) => relaunch(page, { reinstall: true })

export async function setAppState(page: Page, state: 'active' | 'background') {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    },
    state === 'active' ? 'visible' : 'hidden',
  )
}

export async function resumeApp(page: Page) {
  await setAppState(page, 'background')
  await setAppState(page, 'active')
}

/** Delivers a link to the running app. For a cold start, pass `initialUrl` to `relaunch`. */
export const openLink = (page: Page, url: string) => callDevApi(page, 'openLink', url)

export async function getUserId(page: Page) {
  const userId = await callDevApi(page, 'getUserId')
  if (userId === null) throw new Error('No user is signed in')
  return userId
}

export const getScheduledReminders = (page: Page) => callDevApi(page, 'getScheduledReminders')

export const getSharedFiles = (page: Page) => callDevApi(page, 'getSharedFiles')

export async function getWidgetTimeline<Timeline = unknown>(page: Page): Promise<Timeline | null> {
  return JSON.parse((await callDevApi(page, 'getWidgetTimelineJson')) ?? 'null')
}

/** The app reads queued taps when it resumes. */
export const queueWidgetTap = (page: Page, tap: object) =>
  callDevApi(page, 'queueWidgetTap', JSON.stringify(tap))

export const simulateStoreEvent = (page: Page, event: StoreEvent) =>
  callDevApi(page, 'simulateStoreEvent', event)

export { readServerRecords } from './readServerRecords'

import type { ReminderPermission } from '@/services'
import type { BillingMode } from '../fakes/createFakeBilling'
import type { SignInMode } from '../fakes/createFakeIdentityProvider'
import type { ModelMode } from '../functions/devProtocol'
import type { SeedName } from '../seeds/seedNames'

/** A reinstall keeps the storage keys with this prefix. */
export const DEV_KEY_PREFIX = 'heartwood-dev:'

export const CONTROLS_KEY = `${DEV_KEY_PREFIX}controls`

export const THEME_NAMES = ['light', 'evening', 'dark'] as const

/** What happens once, at the next start and before the app mounts. */
export interface LaunchOptions {
  /** Removes the app's data, as deleting and installing the app does. */
  reinstall?: boolean
  /** Reinstalls, then starts as a new guest with this history. */
  seedName?: SeedName
  /** The deep link that launches the preview. */
  initialUrl?: string
  /** The taps that the preview's widget queued while the app was closed, each as JSON. */
  widgetTaps?: string[]
}

export interface DevControls {
  /** Added to the system time, on the device and on the server. */
  clockOffsetMs: number
  /** Null follows the device. */
  timeZone: string | null
  isConnected: boolean
  modelMode: ModelMode
  billingMode: BillingMode
  signInMode: SignInMode
  testLogin: string
  notificationPermission: ReminderPermission
  themeOverride: (typeof THEME_NAMES)[number] | null
  launchOptions: LaunchOptions
}

export const DEFAULT_CONTROLS: DevControls = {
  clockOffsetMs: 0,
  timeZone: null,
  isConnected: true,
  modelMode: 'normal',
  billingMode: 'normal',
  signInMode: 'normal',
  testLogin: 'reader-1',
  notificationPermission: 'undetermined',
  themeOverride: null,
  launchOptions: {},
}

export function getClockOffsetMs(time: Date | string): number {
  return new Date(time).getTime() - Date.now()
}

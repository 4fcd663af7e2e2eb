import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import type { SeedName } from '@dev/seeds/seedNames'
import { getButton } from './controls'
import { type InitialControls, setInitialControls, waitForDevApi } from './devControls'
import { expect } from './test'

const START_TIME = '2027-03-01T09:00:00.000Z'

/** Starts on a seed, or on the welcome screen without one. Returns the device's test login. */
export async function startDevice(page: Page, seedName?: SeedName, controls: InitialControls = {}) {
  const testLogin = controls.testLogin ?? randomUUID()
  const launchOptions = { seedName }
  await setInitialControls(page, { time: START_TIME, launchOptions, ...controls, testLogin })
  await page.goto('/')
  await waitForDevApi(page)
  return testLogin
}

export async function openSettings(page: Page) {
  await getButton(page, 'Settings').click()
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
}

/** Starts in Settings. */
export async function linkIdentity(page: Page, provider: 'Apple' | 'Google') {
  await getButton(page, `Continue with ${provider}`).click()
  await expect(page.getByText(`Signed in with ${provider}`)).toBeVisible()
}

/** Starts on the welcome screen. */
export async function signIn(page: Page, provider: 'Apple' | 'Google') {
  await getButton(page, 'I already have an account').click()
  await getButton(page, `Continue with ${provider}`).click()
}

/** Starts in Settings. */
export async function openPaywall(page: Page) {
  await getButton(page, /free plan|full access left/).click()
}

/** Starts on the Paywall, and returns to the screen that opened it. */
export async function buyYearlyPlan(page: Page) {
  await getButton(page, 'Subscribe for $39.99 a year').click()
  await expect(page.getByRole('heading', { name: 'Plus is yours' })).toBeVisible()
  await getButton(page, 'Continue').click()
}

/** Starts in Settings. */
export async function deleteAccount(page: Page) {
  await getButton(page, /Delete account/).click()
  await getButton(page, 'Delete everything').click()
  await expect(page.getByText('Your account has been deleted.')).toBeVisible({ timeout: 60_000 })
}

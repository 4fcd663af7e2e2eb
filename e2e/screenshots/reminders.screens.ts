import type { Page } from '@playwright/test'
import { captureScreen, expect, test } from '../support'
import {
  type InitialControls,
  openLink,
  setInitialControls,
  waitForDevApi,
} from '../support/devControls'
import { readWidgetTasks } from '../support/readWidgetTasks'

const ALL_SIZES = { small: true, largeText: true }

async function launchApp(page: Page, controls: InitialControls) {
  await setInitialControls(page, { time: '2027-03-01T09:00:00Z', ...controls })
  await page.goto('/')
  await waitForDevApi(page)
}

async function switchReminderOn(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click()
  await page.getByRole('switch', { name: 'Daily reminder' }).click()
}

async function captureSection(page: Page, name: string, options = {}) {
  const heading = page.getByRole('heading', { name: 'Reminder' })
  await heading.evaluate((element) => element.scrollIntoView())
  await captureScreen(page, name, options)
}

test('reminder settings', async ({ page }) => {
  await launchApp(page, { launchOptions: { seedName: 'streak6' } })
  await switchReminderOn(page)
  await expect(page.getByLabel(/^Reminder preview/)).toBeVisible()
  await captureSection(page, 'reminder-own-words', ALL_SIZES)

  await page.getByRole('radio', { name: 'Mentor’s question' }).click()
  await page.getByRole('button', { name: /Time/ }).click()
  await captureSection(page, 'reminder-mentor-question')

  await page.getByRole('button', { name: /Time/ }).click()
  await page.getByRole('switch', { name: 'Keep text off the lock screen' }).click()
  await captureSection(page, 'reminder-text-hidden')
})

test('notifications denied', async ({ page }) => {
  await launchApp(page, { launchOptions: { seedName: 'day1' }, notificationPermission: 'denied' })
  await switchReminderOn(page)
  await captureSection(page, 'reminder-denied')
})

test('reminder offer', async ({ page }) => {
  await launchApp(page, { launchOptions: { seedName: 'day1' }, notificationPermission: 'denied' })
  await openLink(page, (await readWidgetTasks(page)).find((task) => task.kind === 'do')!.url)
  await page.getByRole('button', { name: 'Done', exact: true }).click()
  await openLink(page, 'heartwood://today')
  await page.getByRole('button', { name: 'Seal Day' }).click()
  await page
    .getByLabel('Your note')
    .fill('Left my phone in the kitchen and read until I was sleepy.')
  await page.getByRole('button', { name: 'Seal Day' }).last().click()
  await page.getByRole('button', { name: 'Back to Today' }).click()
  await expect(page.getByRole('heading', { name: 'Would a reminder help?' })).toBeVisible()
  await captureScreen(page, 'reminder-offer', ALL_SIZES)

  await page.getByRole('button', { name: /^Remind me at/ }).click()
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible()
  await captureScreen(page, 'reminder-offer-denied')
})

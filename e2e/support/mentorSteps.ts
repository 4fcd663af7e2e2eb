import type { Page } from '@playwright/test'
import { getButton } from './controls'
import { expect } from './test'

export const getMessageField = (page: Page) => page.getByRole('textbox', { name: 'Your message' })

/** Opens the active mentor's thread from Today. */
export async function openChat(page: Page) {
  await getButton(page, /^Chat with /).click()
  await expect(getMessageField(page)).toBeVisible()
}

export async function sendMessage(page: Page, text: string) {
  await getMessageField(page).fill(text)
  await getButton(page, 'Send').click()
}

/** Declines each unlock celebration that covers the tabs. */
export async function autoDismissUnlocks(page: Page) {
  const button = getButton(page, /^Stay with /)
  await page.addLocatorHandler(button, () => button.click(), { noWaitAfter: true })
}

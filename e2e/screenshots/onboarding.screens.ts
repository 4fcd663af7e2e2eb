import { captureScreen, expect, test } from '../support'
import { setConnected } from '../support/devControls'

const ALL_SIZES = { small: true, largeText: true }

test('onboarding', async ({ page }) => {
  await page.goto('/')
  const beginButton = page.getByRole('button', { name: 'Begin' })
  await expect(beginButton).toBeVisible({ timeout: 90_000 })
  // The rings grow for about a second and a half.
  await page.waitForTimeout(1500)
  await captureScreen(page, 'onboarding-welcome', ALL_SIZES)

  await beginButton.click()
  for (const name of ['Habits', 'Stoic philosophy', 'Focus']) {
    await page.getByRole('checkbox', { name }).click()
  }
  await captureScreen(page, 'onboarding-goals', ALL_SIZES)

  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByRole('button', { name: 'One year older' }).click({ clickCount: 9 })
  await captureScreen(page, 'onboarding-age', ALL_SIZES)

  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByRole('radio', { name: /^Personal plans/ }).click()
  await captureScreen(page, 'onboarding-mentor', ALL_SIZES)

  await setConnected(page, false)
  await page.getByRole('button', { name: 'Choose a book' }).click()
  await expect(page.getByText('You’re offline.')).toBeVisible()
  await captureScreen(page, 'onboarding-offline')
})

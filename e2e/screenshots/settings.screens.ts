import { captureScreen, expect, test } from '../support'
import { openSettings, startDevice } from '../support/accountSteps'
import { getButton } from '../support/controls'

test('Settings', async ({ page }) => {
  await startDevice(page, 'streak6')
  await openSettings(page)
  await captureScreen(page, 'settings', { small: true, largeText: true })

  await page.getByRole('switch', { name: 'AI replies' }).click()
  await captureScreen(page, 'settings-ai-off')

  await page.getByText('Heartwood is not affiliated').scrollIntoViewIfNeeded()
  await captureScreen(page, 'settings-scrolled', { small: true, largeText: true })

  await getButton(page, /Licences and credits/).click()
  await expect(page.getByText('Open-source software')).toBeVisible()
  await captureScreen(page, 'licences', { largeText: true })

  await getButton(page, /figtree/).click()
  await captureScreen(page, 'licence-text')
})

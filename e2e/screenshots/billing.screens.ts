import { captureScreen, expect, test } from '../support'
import { getButton, openPaywall, openSettings, startDevice } from '../support/accountSteps'
import { setBillingMode, setTime, simulateStoreEvent } from '../support/devControls'

test('the Paywall and its results', async ({ page }) => {
  await startDevice(page, 'freeTier', { billingMode: 'failure' })
  await openSettings(page)
  await captureScreen(page, 'settings-free')

  await openPaywall(page)
  await expect(page.getByText('prices didn’t load')).toBeVisible()
  await captureScreen(page, 'paywall-no-prices')

  await setBillingMode(page, 'slow')
  await getButton(page, 'Try again').click()
  await captureScreen(page, 'paywall-loading')
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible()
  await setBillingMode(page, 'normal')
  await captureScreen(page, 'paywall', { small: true, largeText: true })

  await getButton(page, 'Restore purchase').click()
  await expect(page.getByText('No active subscription found.')).toBeVisible()
  await captureScreen(page, 'paywall-nothing-to-restore')

  await setBillingMode(page, 'failure')
  await getButton(page, /Subscribe for/).click()
  await expect(page.getByText('The purchase didn’t go through.')).toBeVisible()
  await captureScreen(page, 'paywall-failed', { small: true })

  await setBillingMode(page, 'pending')
  await getButton(page, 'Try again').click()
  await expect(page.getByText('waiting for approval')).toBeVisible()
  await captureScreen(page, 'paywall-pending')

  await simulateStoreEvent(page, 'approve')
  await getButton(page, 'Restore purchase').click()
  await expect(page.getByText('Purchase restored.')).toBeVisible()
  await captureScreen(page, 'paywall-subscribed')

  await getButton(page, 'Continue').click()
  await captureScreen(page, 'settings-subscribed')

  await simulateStoreEvent(page, 'cancel')
  await getButton(page, /Restore purchase/).click()
  await page.getByText(/^Cancelled/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'settings-subscription-cancelled')
})

test('the notice before full access ends', async ({ page }) => {
  await startDevice(page, 'day1')
  await setTime(page, '2027-03-14T09:00:00.000Z')
  await getButton(page, 'See what Plus adds').scrollIntoViewIfNeeded()
  await captureScreen(page, 'full-access-notice', { largeText: true })

  await getButton(page, 'See what Plus adds').click()
  await captureScreen(page, 'paywall-during-full-access')
})

import { captureScreen, expect, test } from '../support'
import {
  buyYearlyPlan,
  linkIdentity,
  openPaywall,
  openSettings,
  startDevice,
} from '../support/accountSteps'
import { getButton } from '../support/controls'
import { loadSeed, setBillingMode, setTime, simulateStoreEvent } from '../support/devControls'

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

test('the Paywall for a second chapter and a second book', async ({ page }) => {
  await startDevice(page, 'freeTier')
  await getButton(page, /^Plan of/)
    .first()
    .click()
  await getButton(page, /· Available$/).click()
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible()
  await captureScreen(page, 'paywall-chapter')

  await getButton(page, 'Close').click()
  await getButton(page, 'Your books').click()
  await getButton(page, 'Add a book').click()
  await page.getByRole('searchbox').fill('deep work')
  await expect(page.getByText('Ready to open')).toBeVisible()
  await getButton(page, /^Deep Work,/)
    .first()
    .click()
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible()
  await captureScreen(page, 'paywall-book')
})

test('an unconfirmed payment', async ({ page }) => {
  await startDevice(page, 'freeTier')
  await openSettings(page)
  await openPaywall(page)
  await page.route('**/recordEntitlement', (route) =>
    route.fulfill({ json: { result: { proActive: false } } }),
  )

  await getButton(page, /Subscribe for/).click()
  await expect(page.getByText('The store has your payment.')).toBeVisible()
  await captureScreen(page, 'paywall-unconfirmed', { small: true })
})

test('a purchase that a signed-in account holds', async ({ page }) => {
  await startDevice(page, 'day1')
  await openSettings(page)
  await openPaywall(page)
  await buyYearlyPlan(page)
  await linkIdentity(page, 'Google')

  await loadSeed(page, 'day1')
  await openSettings(page)
  await openPaywall(page)
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible()
  await getButton(page, 'Restore purchase').last().click()
  await expect(page.getByText('That subscription belongs to another')).toBeVisible()
  await captureScreen(page, 'paywall-purchase-in-use')
})

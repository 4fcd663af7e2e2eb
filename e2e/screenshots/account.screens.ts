import type { Page } from '@playwright/test'
import { captureScreen, expect, test } from '../support'
import { deleteAccount, linkIdentity, openSettings, startDevice } from '../support/accountSteps'
import { getButton } from '../support/controls'
import { getUserId, relaunch, resumeApp, setConnected, setSignInMode } from '../support/devControls'

async function relaunchWithoutAuthSession(page: Page) {
  await page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.includes('firebase:authUser'))
    for (const key of keys) localStorage.removeItem(key)
  })
  await relaunch(page)
}

test('signing in from the welcome screen', async ({ page }) => {
  await startDevice(page)
  await getButton(page, 'I already have an account').click()
  await captureScreen(page, 'sign-in', { largeText: true })

  await getButton(page, 'Continue with Google').click()
  await expect(page.getByText('No account uses that sign-in.')).toBeVisible()
  await captureScreen(page, 'sign-in-no-account')
})

test('linking, signing out and deleting', async ({ page }) => {
  await startDevice(page, 'day1', { signInMode: 'failure' })
  await openSettings(page)
  await getButton(page, 'Continue with Apple').click()
  await expect(page.getByText('Sign-in didn’t finish.')).toBeVisible()
  await captureScreen(page, 'link-failed')

  await getButton(page, /Delete account/).click()
  await captureScreen(page, 'delete-account', { small: true, largeText: true })
  await setConnected(page, false)
  await getButton(page, 'Delete everything').click()
  await captureScreen(page, 'delete-account-offline')
  await getButton(page, 'Keep my account').click()

  await setConnected(page, true)
  await setSignInMode(page, 'normal')
  await linkIdentity(page, 'Apple')
  await captureScreen(page, 'settings-signed-in')

  await setConnected(page, false)
  await page.getByRole('switch', { name: 'AI replies' }).click()
  await getButton(page, /Sign out$/).click()
  await captureScreen(page, 'sign-out')
  await getButton(page, 'Sign out of this phone').click()
  await captureScreen(page, 'sign-out-unsynced')
})

test('a credential in use, then an account deleted elsewhere', async ({
  errorLog,
  page,
  openSecondDevice,
}) => {
  // Auth refuses a credential in use with status 400, which Chromium logs.
  errorLog.allow(/status of 400.*signInWithIdp/)
  const otherDevice = await openSecondDevice()
  const testLogin = await startDevice(otherDevice, 'day1')
  await openSettings(otherDevice)
  await linkIdentity(otherDevice, 'Google')

  await startDevice(page, 'streak6', { testLogin })
  await openSettings(page)
  await getButton(page, 'Continue with Google').click()
  await expect(page.getByText('As a guest you have')).toBeVisible()
  await captureScreen(page, 'sign-in-conflict', { small: true, largeText: true })

  errorLog.allow(/ERR_FAILED|RPC_ERROR/)
  const guestId = await getUserId(page)
  await page.route(/documents:batchGet/, (route) =>
    route.request().postData()?.includes(guestId) ? route.continue() : route.abort(),
  )
  await getButton(page, 'Sign in to that account').click()
  await expect(page.getByRole('heading', { name: 'Finish signing in' })).toBeVisible()
  await captureScreen(page, 'sign-in-unfinished')

  await page.unroute(/documents:batchGet/)
  await getButton(page, 'Open my account').click()
  await expect(getButton(page, 'Settings')).toBeVisible()
  await deleteAccount(otherDevice)
  await resumeApp(page)
  await expect(page.getByText('This account was deleted')).toBeVisible()
  await captureScreen(page, 'account-deleted-elsewhere')
})

test('a lost session', async ({ page }) => {
  await startDevice(page, 'day1')
  await openSettings(page)
  await linkIdentity(page, 'Google')
  await relaunchWithoutAuthSession(page)
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible()
  await captureScreen(page, 'session-lost')

  await getButton(page, 'Start over').click()
  await captureScreen(page, 'session-lost-start-over')

  await getButton(page, 'Keep everything').click()
  await openSettings(page)
  await page.getByText('This phone isn’t syncing.').scrollIntoViewIfNeeded()
  await captureScreen(page, 'settings-not-syncing')
})

test('a guest’s lost session', async ({ page }) => {
  await startDevice(page, 'day1')
  await expect(getButton(page, 'Settings')).toBeVisible()
  await relaunchWithoutAuthSession(page)
  await expect(page.getByText('This phone can’t reach your account')).toBeVisible()
  await captureScreen(page, 'session-lost-guest', { small: true })
})

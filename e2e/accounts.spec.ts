import { expect, test } from './support'
import { deleteAccount, linkIdentity, openSettings, startDevice } from './support/accountSteps'
import { getButton } from './support/controls'
import { getSharedFiles, getUserId, readServerRecords, resumeApp } from './support/devControls'

test('when a guest switches to an account that is then deleted, offers an export both times', async ({
  errorLog,
  page,
  openSecondDevice,
}) => {
  // Auth refuses a credential in use with status 400, which Chromium logs.
  errorLog.allow(/status of 400.*signInWithIdp/)
  const ownerDevice = await openSecondDevice()
  const testLogin = await startDevice(ownerDevice, 'streak6')
  const ownerId = await getUserId(ownerDevice)
  await openSettings(ownerDevice)
  await linkIdentity(ownerDevice, 'Apple')
  const exportButton = page.getByRole('dialog').getByRole('button', { name: /Export/ })

  await startDevice(page, 'streak6', { testLogin })
  await openSettings(page)
  await getButton(page, 'Continue with Apple').click()
  await exportButton.click()
  await expect.poll(() => getSharedFiles(page)).toHaveLength(1)
  await getButton(page, 'Sign in to that account').click()
  await expect(getButton(page, 'Settings')).toBeVisible()
  expect(await getUserId(page)).toBe(ownerId)

  await deleteAccount(ownerDevice)
  expect(await readServerRecords(ownerId, 'note')).toEqual([])
  await resumeApp(page)
  await expect(page.getByText('This account was deleted')).toBeVisible()
  await exportButton.click()
  await expect.poll(() => getSharedFiles(page)).toHaveLength(2)
  await getButton(page, 'Clear this phone').click()

  await expect(getButton(page, 'I already have an account')).toBeVisible()
})

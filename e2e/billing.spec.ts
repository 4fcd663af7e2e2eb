import { expect, test } from './support'
import {
  buyYearlyPlan,
  linkIdentity,
  openPaywall,
  openSettings,
  signIn,
  startDevice,
} from './support/accountSteps'
import { getButton } from './support/controls'
import { getUserId, loadSeed, readServerRecords } from './support/devControls'

test('acceptance check 7: when a free user opens a second chapter, shows the Paywall', async ({
  page,
}) => {
  await startDevice(page, 'freeTier')

  await getButton(page, /^Plan of/)
    .first()
    .click()
  await getButton(page, /· Available$/).click()

  await expect(page.getByText('You’ve opened today’s free chapter.')).toBeVisible()
  await expect(getButton(page, 'Subscribe for $39.99 a year')).toBeVisible()
})

test('acceptance check 12: when the yearly plan is bought, a second device restores it', async ({
  page,
  openSecondDevice,
}) => {
  const testLogin = await startDevice(page, 'freeTier')
  await openSettings(page)
  await openPaywall(page)
  await buyYearlyPlan(page)
  const [user] = await readServerRecords(await getUserId(page), 'user')
  expect(user).toMatchObject({ proActive: true, proPlan: 'yearly' })
  await linkIdentity(page, 'Google')

  const secondDevice = await openSecondDevice()
  await startDevice(secondDevice, undefined, { testLogin })
  await signIn(secondDevice, 'Google')
  await openSettings(secondDevice)
  await getButton(secondDevice, /Restore purchase/).click()

  await expect(secondDevice.getByText('Purchase restored.')).toBeVisible()
  await expect(secondDevice.getByText('Yearly, renews on 1 March 2028')).toBeVisible()
})

test('when a paying guest reinstalls and restores, returns access with a message', async ({
  page,
}) => {
  await startDevice(page, 'day1')
  await openSettings(page)
  await openPaywall(page)
  await buyYearlyPlan(page)

  await loadSeed(page, 'day1')
  await openSettings(page)
  await getButton(page, /Restore purchase/).click()

  await expect(page.getByText('Purchase restored.')).toBeVisible()
  await expect(page.getByText('Yearly, renews on')).toBeVisible()
})

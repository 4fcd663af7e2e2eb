import { millisecondsInDay } from 'date-fns/constants'
import { expect, test } from './support'
import { getUserId, readServerRecords } from './support/devControls'
import { completeOnboarding } from './support/onboardingSteps'

test('acceptance check 1: onboarding creates an account with 15 days of full access and no form', async ({
  page,
}) => {
  await page.goto('/')

  // These steps type nothing, so a sign-up form would stop them.
  await completeOnboarding(page)

  const [user] = await readServerRecords(await getUserId(page), 'user')
  expect(user.authProvider).toBe('anonymous')
  expect((Date.parse(user.fullAccessUntil) - Date.now()) / millisecondsInDay).toBeCloseTo(15, 1)
  await expect(page.getByRole('textbox')).toHaveCount(0)
})

test('when the dial is dragged to its top, sets the age in the middle of the range', async ({
  page,
}) => {
  await page.goto('/')
  await page.getByRole('button', { name: 'Begin' }).click({ timeout: 90_000 })
  await page.getByRole('checkbox', { name: 'Habits' }).click()
  await page.getByRole('button', { name: 'Continue' }).click()
  const dial = page.getByRole('slider', { name: 'Your age' })
  await expect(dial).toBeInViewport({ ratio: 1 })
  const { width, height } = (await dial.boundingBox())!

  await dial.hover({ position: { x: 20, y: height / 2 } })
  await page.mouse.down()
  await dial.hover({ position: { x: 60, y: 60 } })
  await dial.hover({ position: { x: width / 2, y: 20 } })
  await page.mouse.up()

  await expect(dial).toHaveAttribute('aria-valuenow', '56')
})

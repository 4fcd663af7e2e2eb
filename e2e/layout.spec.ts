import type { Locator, Page } from '@playwright/test'
import { expect, test } from './support'
import { openPaywall } from './support/accountSteps'
import { getButton, goBack } from './support/controls'
import { setConnected } from './support/devControls'
import { emulateScreen, SMALL_SCREEN } from './support/phone'
import { scaleText } from './support/scaleText'
import { getNoteField, launchWithSeed, openTask, saveReflectNote } from './support/todaySteps'

/** A browser shows no keyboard, so this is what one of 300 points leaves of 360 x 640. */
const SCREEN_ABOVE_KEYBOARD = {
  viewport: { width: 360, height: 340 },
  insets: { top: 24, bottom: 0 },
}

async function enlargeText(page: Page) {
  await emulateScreen(page, SMALL_SCREEN)
  await scaleText(page, 2)
}

async function expectReachable(locator: Locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await expect(locator).toBeInViewport({ ratio: 0.99 })
}

test('when a long note is typed above a keyboard, shows its end and saves on the first tap', async ({
  page,
}) => {
  await launchWithSeed(page, 'day1')
  await openTask(page, 'Reflect')
  await emulateScreen(page, SCREEN_ABOVE_KEYBOARD)
  await getNoteField(page).fill('The sofa, then the phone. '.repeat(58))

  await getNoteField(page).pressSequentially('The end.')

  const fieldBox = (await getNoteField(page).boundingBox())!
  const buttonBox = (await getButton(page, 'Save note').boundingBox())!
  expect(fieldBox.y + fieldBox.height).toBeLessThanOrEqual(buttonBox.y)
  await getButton(page, 'Save note').tap()
  await expect(getButton(page, 'Edit note')).toBeAttached()
})

test('when text is doubled on a narrow screen, every checklist item and Done are reachable', async ({
  page,
}) => {
  await launchWithSeed(page, 'day1')
  await setConnected(page, false)
  await saveReflectNote(page)
  await goBack(page)
  await openTask(page, 'Do')
  await expect(page.getByRole('checkbox').first()).toBeVisible()

  await enlargeText(page)

  for (const item of await page.getByRole('checkbox').all()) {
    await item.click()
    const { x, width } = (await item.boundingBox())!
    expect(x + width).toBeLessThanOrEqual(SMALL_SCREEN.viewport.width)
  }
  await expectReachable(getButton(page, 'Done'))
})

test('when text is doubled on a narrow screen, the age controls are reachable', async ({
  page,
}) => {
  await page.goto('/')
  await getButton(page, 'Begin').click()
  await page.getByRole('checkbox', { name: 'Habits' }).click()
  await getButton(page, 'Continue').click()
  await expect(page.getByRole('slider', { name: 'Your age' })).toBeVisible()

  await enlargeText(page)

  await expectReachable(page.getByRole('slider', { name: 'Your age' }))
  await expectReachable(getButton(page, 'One year older'))
  await expectReachable(getButton(page, 'Continue').last())
})

test('when text is doubled on a narrow screen, the price and Restore are reachable', async ({
  page,
}) => {
  await launchWithSeed(page, 'freeTier')
  await getButton(page, 'Settings').click()
  await openPaywall(page)

  await enlargeText(page)

  await expectReachable(page.getByText('$39.99', { exact: true }))
  await expectReachable(getButton(page, 'Restore purchase').last())
})

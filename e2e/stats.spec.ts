import { expect, test } from './support'
import { getButton, openTab } from './support/controls'
import { setTime } from './support/devControls'
import { autoDismissUnlocks } from './support/mentorSteps'
import { completeDoTask, launchWithSeed, leaveSealResult, sealDay } from './support/todaySteps'

test.beforeEach(({ page }) => autoDismissUnlocks(page))

test('acceptance check 9: sealing the seventh day of a streak shows The Flame', async ({
  page,
}) => {
  await launchWithSeed(page, 'streak6')
  await completeDoTask(page)

  await sealDay(page)

  await expect(page.getByRole('heading', { name: 'The Flame' })).toBeVisible()
  await leaveSealResult(page)
  await openTab(page, 'Stats')
  await expect(page.getByRole('heading', { name: '7-day streak' })).toBeVisible()
  await expect(page.getByRole('img', { name: 'The Flame, reached' })).toBeVisible()
})

test('acceptance check 10: a rescue keeps the streak, and a miss 10 days later resets it', async ({
  page,
}) => {
  test.slow()
  // The seed misses 13 January.
  await launchWithSeed(page, 'missedDay')
  await openTab(page, 'Stats')
  await getButton(page, 'Rescue Wednesday').click()
  await expect(page.getByText('Best 5 · Next rescue 13 Feb')).toBeVisible()
  await expect(page.getByRole('heading', { name: '5-day streak' })).toBeVisible()

  await openTab(page, 'Today')
  for (let dayOfMonth = 14; dayOfMonth <= 22; dayOfMonth++) {
    await setTime(page, `2027-01-${dayOfMonth}T09:00:00Z`)
    await completeDoTask(page)
    await sealDay(page)
    await leaveSealResult(page)
  }
  await openTab(page, 'Stats')
  await expect(page.getByRole('heading', { name: '14-day streak' })).toBeVisible()

  await setTime(page, '2027-01-24T09:00:00Z')

  await expect(page.getByRole('heading', { name: 'A fresh start' })).toBeVisible()
  await expect(page.getByText('Best 14 · Next rescue 13 Feb')).toBeVisible()
  await expect(getButton(page, /^Rescue /)).toHaveCount(0)
})

test('when the user drags from the edge of the rings to their centre, selects the first day', async ({
  page,
}) => {
  await launchWithSeed(page, 'streak6')
  await openTab(page, 'Stats')
  await getButton(page, 'Ring history').click()
  await expect(page.getByText('Ring 6')).toBeVisible()
  const rings = page.getByRole('slider', { name: 'Sealed days' })

  await rings.hover({ position: { x: 20, y: 160 } })
  await page.mouse.down()
  await rings.hover()
  await page.mouse.up()

  await expect(page.getByText('Ring 1')).toBeVisible()
})

import { captureScreen, expect, test } from '../support'
import { getButton, goBack, openTab } from '../support/controls'
import { setConnected, setTime } from '../support/devControls'
import { autoDismissUnlocks } from '../support/mentorSteps'
import { completeDoTask, launchWithSeed, leaveSealResult, sealDay } from '../support/todaySteps'

const ALL_SIZES = { small: true, largeText: true }
const LONG_NOTE = 'I walked the long way home and left my phone in my bag. '.repeat(30)

test.beforeEach(({ page }) => autoDismissUnlocks(page))

test('first day', async ({ page }) => {
  await launchWithSeed(page, 'day1')
  await openTab(page, 'Stats')
  await captureScreen(page, 'stats-first-day')
})

test('a missed day', async ({ page }) => {
  await launchWithSeed(page, 'missedDay')
  await openTab(page, 'Stats')
  await captureScreen(page, 'stats-rescue', ALL_SIZES)

  await getButton(page, 'Rescue Wednesday').click()
  await captureScreen(page, 'stats-rescued')

  await setTime(page, '2027-01-17T09:00:00Z')
  await setConnected(page, false)
  await expect(page.getByRole('heading', { name: 'A fresh start' })).toBeVisible()
  await captureScreen(page, 'stats-lapsed-offline')
})

test('a streak', async ({ page }) => {
  await launchWithSeed(page, 'fivePractices')
  await completeDoTask(page)
  await sealDay(page, LONG_NOTE)
  await leaveSealResult(page)
  await openTab(page, 'Stats')
  await captureScreen(page, 'stats', ALL_SIZES)

  await getButton(page, 'Ring history').click()
  await captureScreen(page, 'ring-history-long-note')
})

test('120 days', async ({ page }) => {
  await launchWithSeed(page, 'day120')
  await openTab(page, 'Stats')
  await captureScreen(page, 'stats-day-120')

  await getButton(page, 'Ring history').click()
  await getButton(page, 'Earlier day').click()
  await captureScreen(page, 'ring-history', ALL_SIZES)

  await goBack(page)
  await getButton(page, /^Mentors/).click()
  await captureScreen(page, 'mentors-all-unlocked')
})

import type { Page } from '@playwright/test'
import { addDays } from '@domain/calendar'
import { captureScreen, expect, test } from '../support'
import { getButton, goBack, openTab } from '../support/controls'
import { setConnected, setInitialControls, setTime } from '../support/devControls'
import { autoDismissUnlocks } from '../support/mentorSteps'
import { openFirstChapter, startBook } from '../support/onboardingSteps'
import {
  completeDoTask,
  getTaskCards,
  leaveSealResult,
  MORNING,
  saveReflectNote,
  sealDay,
} from '../support/todaySteps'

const setDay = (page: Page, dayNumber: number) =>
  setTime(page, `${addDays(MORNING.slice(0, 10), dayNumber - 1)}T08:00:00Z`)

async function completeAllTasks(page: Page) {
  await expect(getTaskCards(page).first()).toBeVisible()
  for (const cardText of await getTaskCards(page).allInnerTexts()) {
    if (cardText.includes('Reflect\n')) {
      await saveReflectNote(page, 'the quiet hour after breakfast.')
      await goBack(page)
    } else {
      await completeDoTask(page)
    }
  }
}

async function completeDay(page: Page, dayNumber: number) {
  await setDay(page, dayNumber)
  await completeAllTasks(page)
  await sealDay(page, `Day ${dayNumber} went better than I expected.`)
  await leaveSealResult(page)
}

async function startNewAccount(page: Page, title: string, aiConsent: boolean) {
  await autoDismissUnlocks(page)
  await setInitialControls(page, { time: MORNING })
  await page.goto('/')
  await openFirstChapter(page, { title, aiConsent })
  await completeDay(page, 1)
  await getButton(page, 'No thanks').click()
}

test('twenty days: a missed day, a finished book, a week offline and the free tier', async ({
  page,
}) => {
  test.slow()
  await startNewAccount(page, 'Deep Work', true)
  for (const dayNumber of [2, 3]) await completeDay(page, dayNumber)
  await setDay(page, 5)
  await getButton(page, /^Rescue /).click()
  await captureScreen(page, 'day-05-rescued')
  for (const dayNumber of [5, 6, 7, 8]) await completeDay(page, dayNumber)
  await captureScreen(page, 'day-08-book-finished')

  await setDay(page, 9)
  await getButton(page, 'Choose the next book').click()
  await startBook(page, 'Atomic Habits')
  await getButton(page, 'Open chapter 1').click()
  await completeDay(page, 9)

  await setConnected(page, false)
  for (const dayNumber of [10, 11, 12, 13]) await completeDay(page, dayNumber)
  await setDay(page, 14)
  await captureScreen(page, 'day-14-offline-access-ending')
  for (const dayNumber of [14, 15, 16]) await completeDay(page, dayNumber)
  await setConnected(page, true)

  for (const dayNumber of [17, 18, 19, 20]) await completeDay(page, dayNumber)
  await expect(page.getByText('19-day streak').first()).toBeVisible()
  await captureScreen(page, 'day-20-sealed')
  await openTab(page, 'Journal')
  await captureScreen(page, 'day-20-journal')
})

test('with AI declined', async ({ page }) => {
  await startNewAccount(page, 'Meditations', false)
  await captureScreen(page, 'no-ai-sealed')
  await setDay(page, 2)
  await captureScreen(page, 'no-ai-morning')
  await saveReflectNote(page, 'the quiet hour after breakfast. It is the only one that is mine.')
  await getButton(page, 'Next task').click()
  await captureScreen(page, 'no-ai-next-task')
})

import { captureScreen, expect, test } from '../support'
import { getButton, goBack, openTab } from '../support/controls'
import {
  relaunch,
  resumeApp,
  setConnected,
  setInitialControls,
  setModelMode,
  setTime,
} from '../support/devControls'
import { failRecordReads, READ_FAILURE_PATTERN } from '../support/failRecordReads'
import { completeOnboarding, startBook } from '../support/onboardingSteps'
import {
  appendToNote,
  completeDoTask,
  getNoteField,
  getTaskCards,
  launchWithSeed,
  leaveSealResult,
  MORNING,
  openTask,
  saveReflectNote,
  sealDay,
} from '../support/todaySteps'

const ALL_SIZES = { small: true, largeText: true }

test('a whole day', async ({ page }) => {
  await launchWithSeed(page, 'streak6')
  await captureScreen(page, 'today-morning', ALL_SIZES)

  await openTask(page, 'Reflect')
  await appendToNote(page, 'on the left end of the sofa, where the charger is.')
  await captureScreen(page, 'task-reflect', ALL_SIZES)
  await getButton(page, 'Save note').click()
  await expect(getButton(page, 'Reply to Marcus')).toBeVisible()
  await captureScreen(page, 'task-reply', ALL_SIZES)
  await getButton(page, 'Report this message').click()
  await captureScreen(page, 'task-report')
  await getButton(page, 'Cancel').click()
  await goBack(page)
  await captureScreen(page, 'today-one-done')

  await openTask(page, 'Do')
  await page.getByRole('checkbox').first().click()
  await captureScreen(page, 'task-do', ALL_SIZES)
  await getButton(page, 'Make it smaller').click()
  await getButton(page, 'Add a note, if you like').click()
  await appendToNote(page, 'Charger lives by the front door now. The sofa looks oddly calm.')
  await captureScreen(page, 'task-do-smaller')
  await getButton(page, 'Done').click()
  await expect(getButton(page, 'Reply to Marcus')).toBeVisible()
  await captureScreen(page, 'task-done')
  await getButton(page, 'Edit note').click()
  await captureScreen(page, 'note-editor')
  await getButton(page, 'Close').click()
  await goBack(page)

  await setTime(page, '2027-01-14T21:10:00.000Z')
  await captureScreen(page, 'today-all-done', ALL_SIZES)
  await getButton(page, 'Seal Day').click()
  await getNoteField(page).fill('Sat in the same spot and reached for nothing. Read twelve pages.')
  await captureScreen(page, 'seal-note', ALL_SIZES)
  await getButton(page, 'Seal Day').last().click()
  await expect(page.getByText('The Flame')).toBeVisible()
  await captureScreen(page, 'seal-milestone', ALL_SIZES)
  await leaveSealResult(page)
  await captureScreen(page, 'today-sealed', ALL_SIZES)
})

test('an ordinary seal and the days after', async ({ page }) => {
  await launchWithSeed(page, 'day1')
  await captureScreen(page, 'today-first-day')
  await completeDoTask(page)
  await sealDay(page)
  await captureScreen(page, 'seal-ordinary')
  await leaveSealResult(page)
  await getButton(page, 'No thanks').click()

  await setTime(page, '2027-01-15T08:00:00.000Z')
  await getButton(page, /^Earlier/).click()
  await getTaskCards(page).last().scrollIntoViewIfNeeded()
  await captureScreen(page, 'today-earlier')
  await saveReflectNote(page)
  await goBack(page)
  await completeDoTask(page)

  await setTime(page, '2027-01-16T08:00:00.000Z')
  await getButton(page, 'Settings').scrollIntoViewIfNeeded()
  await captureScreen(page, 'today-seal-yesterday')
  await getButton(page, 'Seal yesterday').click()
  await captureScreen(page, 'seal-yesterday')
  await getButton(page, 'Seal yesterday').last().click()
  await leaveSealResult(page)
  await captureScreen(page, 'today-next-chapter')
})

test('a missed day', async ({ page }) => {
  await launchWithSeed(page, 'missedDay')
  await captureScreen(page, 'today-rescue', ALL_SIZES)
  await completeDoTask(page)
  await sealDay(page)
  await captureScreen(page, 'seal-rescue')
})

test('replies that wait', async ({ page }) => {
  await launchWithSeed(page, 'day1')
  await setConnected(page, false)
  await captureScreen(page, 'today-offline')
  await saveReflectNote(page)
  await captureScreen(page, 'task-reply-pending')
  await setModelMode(page, 'slow')
  await setConnected(page, true)
  await expect(page.getByText('Marcus is reading your note')).toBeVisible()
  await captureScreen(page, 'task-reply-loading')
})

test('long and crisis notes', async ({ page }) => {
  await launchWithSeed(page, 'day1')
  await openTask(page, 'Reflect')
  await appendToNote(page, 'I keep meaning to stop, and then another hour has gone. '.repeat(38))
  await page.getByText(/over the limit/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'task-note-too-long')
  await getNoteField(page).fill('I don’t think I want to be here any more.')
  await getButton(page, 'Save note').click()
  await captureScreen(page, 'task-crisis')
})

test('the end of a book', async ({ page }) => {
  await launchWithSeed(page, 'lastChapter')
  await expect(getTaskCards(page).first()).toBeVisible()
  const taskCount = await getTaskCards(page).count()
  for (let index = 0; index < taskCount; index++) {
    await getTaskCards(page).nth(index).click()
    await getButton(page, 'Skip').click()
  }
  await getButton(page, 'Close').click()
  await captureScreen(page, 'today-book-finished')
})

test('no book', async ({ page }) => {
  await setInitialControls(page, { time: MORNING })
  await page.goto('/')
  await completeOnboarding(page, { aiConsent: false })
  await goBack(page)
  await captureScreen(page, 'today-no-book')
  await getButton(page, 'Settings').click()
  await page.getByRole('switch', { name: 'AI replies' }).click()
  await expect(getButton(page, 'Turn on AI replies')).toBeVisible()
  await captureScreen(page, 'settings-ai-consent')
})

test('the seal’s press', async ({ page }) => {
  await launchWithSeed(page, 'streak6')
  await completeDoTask(page)
  await getButton(page, 'Seal Day').click()
  // Drops the one timer of this length, which ends the press.
  await page.evaluate(() => {
    const { setTimeout } = window
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs: number) =>
        delayMs === 1320 ? 0 : setTimeout(callback, delayMs),
    })
  })
  await getButton(page, 'Seal Day').last().click()
  await expect(page.getByText('Sealing Thursday')).toBeVisible()
  await captureScreen(page, 'seal-press')
})

test('the choice of tomorrow’s book', async ({ page }) => {
  await launchWithSeed(page, 'streak6')
  await getButton(page, /^Plan of/).click()
  await getButton(page, 'Your books').click()
  await getButton(page, 'Add a book').click()
  await startBook(page, 'Deep Work')
  await relaunch(page)
  await completeDoTask(page)
  await getButton(page, 'Seal Day').click()
  await expect(page.getByRole('radio').first()).toBeVisible()
  await captureScreen(page, 'seal-book-choice')
})

test('a screen that cannot read its data', async ({ page, errorLog }) => {
  errorLog.allow(READ_FAILURE_PATTERN)
  await launchWithSeed(page, 'streak6')
  await openTab(page, 'Stats')
  await failRecordReads(page, 'streak')
  await resumeApp(page)
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureScreen(page, 'stats-error')
})

import { captureScreen, expect, test } from '../support'
import { getButton, goBack, openTab } from '../support/controls'
import { resumeApp, setConnected } from '../support/devControls'
import { failRecordReads, READ_FAILURE_PATTERN } from '../support/failRecordReads'
import {
  addPracticeNote,
  getCheckOffs,
  getKeepSwitch,
  getNoteRow,
  openFirstPractice,
} from '../support/journalSteps'
import { launchWithSeed, openTask } from '../support/todaySteps'

const ALL_SIZES = { small: true, largeText: true }
const LONG_TEXT = 'Frost on the railings. Went anyway, in the wrong shoes. '.repeat(30)

test('five practices', async ({ page }) => {
  await launchWithSeed(page, 'fivePractices')
  await openTask(page, 'Do')
  await getKeepSwitch(page).click()
  await page.getByRole('radio').last().click()
  await captureScreen(page, 'practice-limit', ALL_SIZES)
  await getButton(page, 'Keep my five').click()
  await goBack(page)

  await openTab(page, 'Manifest')
  await getCheckOffs(page).nth(1).click()
  await getCheckOffs(page).nth(2).click()
  await expect(getCheckOffs(page).nth(2)).toBeChecked()
  await captureScreen(page, 'manifest', ALL_SIZES)

  await openFirstPractice(page)
  await captureScreen(page, 'practice', ALL_SIZES)
  await getButton(page, 'Check off today').click()
  await captureScreen(page, 'practice-done')
  await getButton(page, 'Remove').click()
  await captureScreen(page, 'practice-remove')
})

test('the first practice', async ({ page, errorLog }) => {
  await launchWithSeed(page, 'day1')
  await openTab(page, 'Manifest')
  await captureScreen(page, 'manifest-empty', ALL_SIZES)

  await getButton(page, 'Go to today’s tasks').click()
  await openTask(page, 'Do')
  await getKeepSwitch(page).click()
  await expect(getKeepSwitch(page)).toBeChecked()
  await captureScreen(page, 'practice-kept')
  await goBack(page)
  await openTab(page, 'Manifest')
  await openFirstPractice(page)
  await captureScreen(page, 'practice-empty')

  await setConnected(page, false)
  await addPracticeNote(page, LONG_TEXT)
  await expect(getNoteRow(page, 'Frost')).toBeVisible()
  await captureScreen(page, 'practice-offline')
  await getNoteRow(page, 'Frost').evaluate((row) => row.scrollIntoView())
  await captureScreen(page, 'practice-long-text')
  await goBack(page)
  await captureScreen(page, 'manifest-offline')

  errorLog.allow(READ_FAILURE_PATTERN)
  await failRecordReads(page, 'practice')
  await getCheckOffs(page).first().click()
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'manifest-error')
  await openFirstPractice(page)
  await resumeApp(page)
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureScreen(page, 'practice-error')
})

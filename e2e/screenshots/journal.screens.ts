import { captureScreen, expect, test } from '../support'
import { getButton, goBack, openTab } from '../support/controls'
import { relaunch, setConnected } from '../support/devControls'
import { failRecordReads, READ_FAILURE_PATTERN } from '../support/failRecordReads'
import {
  getNoteRow,
  getSearchField,
  openFirstPractice,
  openNoteActions,
} from '../support/journalSteps'
import {
  appendToNote,
  getNoteField,
  launchWithSeed,
  openTask,
  saveReflectNote,
} from '../support/todaySteps'

const ALL_SIZES = { small: true, largeText: true }
const FILLER = ' I keep circling the same thought, and each time it is a little smaller.'.repeat(12)
const LONG_TEXT = `${FILLER} Then I walked to the bridge and saw a heron.${FILLER}`

test('journal with history', async ({ page, errorLog }) => {
  await launchWithSeed(page, 'freeTier')
  await openTab(page, 'Journal')
  await expect(page.getByRole('article').first()).toBeVisible()
  await captureScreen(page, 'journal', ALL_SIZES)

  // A real click would focus the button, and the browser would scroll to it once it is recycled.
  await getButton(page, /^Note actions/)
    .first()
    .dispatchEvent('click')
  await captureScreen(page, 'journal-actions', ALL_SIZES)
  await getButton(page, 'Delete note and reply').click()
  await expect(getButton(page, 'Close')).toBeHidden()
  await captureScreen(page, 'journal-undo')
  await expect(getButton(page, 'Undo')).toBeHidden()

  await page.getByRole('tab', { name: /^Seal notes/ }).click()
  await captureScreen(page, 'journal-seal-notes')
  await page.getByRole('tab', { name: /^Practices/ }).click()
  await captureScreen(page, 'journal-practice-notes')

  await getButton(page, 'Search your notes').click()
  await captureScreen(page, 'journal-search-empty')
  await getSearchField(page).fill('minute')
  await expect(page.getByRole('heading', { name: /^\d+ notes$/ })).toBeVisible()
  await captureScreen(page, 'journal-search', ALL_SIZES)
  await getSearchField(page).fill('zeppelin')
  await expect(page.getByRole('heading', { name: 'No notes match' })).toBeVisible()
  await captureScreen(page, 'journal-search-no-results')

  errorLog.allow(READ_FAILURE_PATTERN)
  await setConnected(page, false)
  await failRecordReads(page, 'note')
  await getSearchField(page).fill('day')
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureScreen(page, 'journal-search-error')
})

test('journal on the first day', async ({ page, errorLog }) => {
  await launchWithSeed(page, 'day1')
  await openTab(page, 'Journal')
  await captureScreen(page, 'journal-empty', ALL_SIZES)

  await setConnected(page, false)
  await getButton(page, 'Write my first note').click()
  await saveReflectNote(page, LONG_TEXT)
  await goBack(page)
  await openTab(page, 'Journal')
  await expect(getNoteRow(page, 'circling')).toContainText('Reply pending')
  await captureScreen(page, 'journal-offline')
  await getButton(page, /More$/).click()
  await captureScreen(page, 'journal-long-text')

  await getButton(page, 'Search your notes').click()
  await getSearchField(page).fill('heron')
  await expect(page.getByRole('heading', { name: '1 note' })).toBeVisible()
  await captureScreen(page, 'journal-search-long-text')
  await getButton(page, /heron.*Chapter 1/).click()
  await captureScreen(page, 'journal-search-actions')
  await getButton(page, 'Close').click()
  await getButton(page, 'Cancel').click()

  await openNoteActions(page, 'circling')
  await getButton(page, 'Edit note').click()
  await getNoteField(page).fill('I do not want to be alive any more.')
  await getButton(page, 'Save note').click()
  await expect(page.getByText('Your note is saved')).toBeVisible()
  await getButton(page, 'Close').click()
  await expect(getButton(page, 'Talk to a real person')).toBeVisible()
  await captureScreen(page, 'journal-crisis')
  await getButton(page, 'Talk to a real person').click()
  await captureScreen(page, 'journal-crisis-support')
  await getButton(page, 'Close').click()

  errorLog.allow(READ_FAILURE_PATTERN)
  await failRecordReads(page, 'note')
  await getButton(page, 'Export Journal').click()
  await expect(page.getByText('The export didn’t finish.')).toBeVisible()
  await captureScreen(page, 'journal-export-error')
})

test('each tab while the history downloads', async ({ page }) => {
  await launchWithSeed(page, 'freeTier')
  // The preview keeps SQLite in IndexedDB. Without it, the next launch pulls the whole account.
  await page.evaluate(async () => {
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!)
  })
  // Only the first page of records arrives. The later requests get no response.
  await page.route(/:runQuery/, (route) =>
    route.request().postData()?.includes('startAt') ? undefined : route.continue(),
  )
  await relaunch(page)
  await openTab(page, 'Journal')
  await expect(page.getByText('More notes are on their way')).toBeVisible()
  await captureScreen(page, 'journal-loading')
  await getButton(page, 'Search your notes').click()
  await getSearchField(page).fill('minute')
  await captureScreen(page, 'journal-search-loading')
  await getButton(page, 'Cancel').click()
  await openTab(page, 'Today')
  await captureScreen(page, 'today-loading')
  await openTab(page, 'Manifest')
  await captureScreen(page, 'manifest-loading')
  await openFirstPractice(page)
  await captureScreen(page, 'practice-loading')
  await goBack(page)
  await openTab(page, 'Stats')
  await captureScreen(page, 'stats-loading')
  await getButton(page, 'Ring history').click()
  await captureScreen(page, 'ring-history-loading')
})

test('journal with an unsaved note', async ({ page }) => {
  await launchWithSeed(page, 'streak6')
  await openTask(page, 'Reflect')
  await appendToNote(page, 'the kettle.')
  await goBack(page)
  await openTab(page, 'Journal')
  await expect(getButton(page, 'Open the draft')).toBeVisible()
  await captureScreen(page, 'journal-unsaved-note')
})

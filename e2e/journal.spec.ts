import { expect, test } from './support'
import { getButton, goBack, openTab } from './support/controls'
import {
  getSharedFiles,
  getUserId,
  readServerRecords,
  setAppState,
  setConnected,
} from './support/devControls'
import { getNoteRow, getSearchField, openNoteActions } from './support/journalSteps'
import { getNoteField, launchWithSeed, saveReflectNote } from './support/todaySteps'

const EDITED_TEXT = 'The café gets 100% of my mornings.'

test('a note is edited, restored by Undo, found, exported offline and deleted', async ({
  page,
}) => {
  await launchWithSeed(page, 'day1')
  await saveReflectNote(page, ' the left end of the sofa.')
  await goBack(page)
  await openTab(page, 'Journal')
  await expect(getNoteRow(page, 'end of the sofa')).toContainText('AI interpretation')

  await test.step('edit', async () => {
    await openNoteActions(page, 'end of the sofa')
    await getButton(page, 'Edit note').click()
    await getNoteField(page).fill(EDITED_TEXT)
    await getButton(page, 'Save note').click()
    await expect(getNoteRow(page, EDITED_TEXT)).toBeVisible()
  })

  await test.step('delete and undo', async () => {
    await openNoteActions(page, EDITED_TEXT)
    await getButton(page, 'Delete note and reply').click()
    await expect(getNoteRow(page, EDITED_TEXT)).toBeHidden()
    await getButton(page, 'Undo').click()
    await expect(getNoteRow(page, EDITED_TEXT)).toContainText('AI interpretation')
  })

  await test.step('search', async () => {
    await getButton(page, 'Search your notes').click()
    await getSearchField(page).fill('100% CAFE')
    await expect(page.getByRole('heading', { name: '1 note' })).toBeVisible()
    await expect(page.getByText('café', { exact: true })).toBeVisible()
    await getSearchField(page).fill('caf_')
    await expect(page.getByRole('heading', { name: 'No notes match' })).toBeVisible()
    await getButton(page, 'Cancel').click()
  })

  await test.step('export offline', async () => {
    await setConnected(page, false)
    await getButton(page, 'Export Journal').click()
    await expect
      .poll(() => getSharedFiles(page))
      .toEqual([
        { fileName: 'heartwood-journal-2027-01-14.md', text: expect.stringContaining(EDITED_TEXT) },
      ])
    await setConnected(page, true)
  })

  await test.step('delete', async () => {
    await openNoteActions(page, EDITED_TEXT)
    await getButton(page, 'Delete note and reply').click()
    await setAppState(page, 'background')
    await setAppState(page, 'active')
    await expect(page.getByRole('heading', { name: 'The first page is yours' })).toBeVisible()
    const userId = await getUserId(page)
    await expect.poll(() => readServerRecords(userId, 'note')).toEqual([])
  })
})

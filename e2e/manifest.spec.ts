import { expect, test } from './support'
import { getButton, goBack, openTab } from './support/controls'
import { getUserId, readServerRecords } from './support/devControls'
import {
  addPracticeNote,
  getCheckOffs,
  getKeepSwitch,
  getNoteRow,
  openFirstPractice,
} from './support/journalSteps'
import { launchWithSeed, openTask } from './support/todaySteps'

test('acceptance check 11: a sixth practice is blocked with a prompt', async ({ page }) => {
  await launchWithSeed(page, 'fivePractices')
  const userId = await getUserId(page)
  const readPracticeIds = async () => (await readServerRecords(userId, 'manifest'))[0].practiceIds
  const originalIds = await readPracticeIds()
  await openTask(page, 'Do')

  await getKeepSwitch(page).click()
  await expect(page.getByRole('heading', { name: 'You keep five already' })).toBeVisible()
  await expect(getButton(page, 'Remove and add the new one')).toBeDisabled()
  await getButton(page, 'Keep my five').click()
  await expect(getKeepSwitch(page)).not.toBeChecked()
  expect(await readPracticeIds()).toEqual(originalIds)

  await getKeepSwitch(page).click()
  await page.getByRole('radio').first().click()
  await getButton(page, 'Remove and add the new one').click()
  await expect(getKeepSwitch(page)).toBeChecked()
  await expect.poll(readPracticeIds).toEqual([...originalIds.slice(1), expect.any(String)])

  await goBack(page)
  await openTab(page, 'Manifest')
  await expect(getCheckOffs(page)).toHaveCount(5)
})

test('a practice is checked off, undone and removed, and its note stays', async ({ page }) => {
  await launchWithSeed(page, 'streak6')
  await openTab(page, 'Manifest')
  await getCheckOffs(page).first().click()
  await expect(getCheckOffs(page).first()).toBeChecked()

  await openFirstPractice(page)
  await getButton(page, 'Done today · Undo').click()
  await expect(getButton(page, 'Check off today')).toBeVisible()
  await addPracticeNote(page, 'Frost on the railings.')
  await expect(getNoteRow(page, 'Frost on the railings.')).toContainText('AI interpretation')

  await getButton(page, 'Remove').click()
  await getButton(page, 'Remove practice').click()
  await expect(getCheckOffs(page)).toHaveCount(1)
  await openTab(page, 'Journal')
  await page.getByRole('tab', { name: /^Practices/ }).click()
  await expect(getNoteRow(page, 'Frost on the railings.')).toBeVisible()
})

import { expect, test } from './support'
import { getButton, openTab } from './support/controls'
import { getUserId, readServerRecords, relaunch, setConnected } from './support/devControls'
import { getCheckOffs, getNoteRow } from './support/journalSteps'
import { autoDismissUnlocks } from './support/mentorSteps'
import { completeDoTask, getNoteField, launchWithSeed } from './support/todaySteps'

test('when the app restarts with the server unreachable, every tab works and syncs later', async ({
  page,
}) => {
  await autoDismissUnlocks(page)
  await launchWithSeed(page, 'missedDay')
  const userId = await getUserId(page)
  await openTab(page, 'Journal')
  const noteActions = page.getByRole('button', { name: /^Note actions/ })
  await expect(noteActions.first()).toBeVisible()
  await setConnected(page, false)
  await relaunch(page)

  await expect(page.getByText('You’re offline.')).toBeVisible()
  await completeDoTask(page)

  await openTab(page, 'Journal')
  await noteActions.first().click()
  await getButton(page, 'Edit note').click()
  await getNoteField(page).fill('Rewritten in a tunnel.')
  await getButton(page, 'Save note').click()
  await expect(getNoteRow(page, 'Rewritten in a tunnel.')).toBeVisible()

  await openTab(page, 'Manifest')
  await getCheckOffs(page).first().click()
  await expect(getCheckOffs(page).first()).toBeChecked()

  await openTab(page, 'Stats')
  await getButton(page, 'Rescue Wednesday').click()
  await expect(page.getByRole('heading', { name: '5-day streak' })).toBeVisible()
  expect(await readServerRecords(userId, 'streak')).toMatchObject([{ rescuedDates: [] }])

  await setConnected(page, true)

  await expect
    .poll(() => readServerRecords(userId, 'streak'))
    .toMatchObject([{ rescuedDates: ['2027-01-13'] }])
  expect(await readServerRecords(userId, 'day')).toContainEqual(
    expect.objectContaining({
      date: '2027-01-14',
      completedTaskIds: [expect.any(String)],
      checkOffCount: 1,
    }),
  )
  expect(await readServerRecords(userId, 'note')).toContainEqual(
    expect.objectContaining({ text: 'Rewritten in a tunnel.' }),
  )
})

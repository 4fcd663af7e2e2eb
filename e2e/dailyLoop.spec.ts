import { expect, test } from './support'
import { getButton, goBack } from './support/controls'
import {
  getUserId,
  readServerRecords,
  relaunch,
  setConnected,
  setInitialControls,
  setTime,
} from './support/devControls'
import { openFirstChapter } from './support/onboardingSteps'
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
} from './support/todaySteps'

test('acceptance check 4: a Reflect note brings a reply and Mind points', async ({ page }) => {
  await launchWithSeed(page, 'day1')

  await saveReflectNote(page)

  await expect(getButton(page, 'Reply to Marcus')).toBeVisible()
  await expect(page.getByText('AI interpretation')).toBeVisible()
  const [progress] = await readServerRecords(await getUserId(page), 'progress')
  expect(progress.points.mind).toBeGreaterThan(0)
})

test('acceptance check 6: a seal hides the next tasks until 05:00', async ({ page }) => {
  await launchWithSeed(page, 'streak6')
  await completeDoTask(page)
  await sealDay(page, 'Left my phone in the kitchen.')
  await leaveSealResult(page)

  await setTime(page, '2027-01-15T04:50:00.000Z')
  await expect(page.getByText('Next tasks tomorrow')).toBeVisible()
  await expect(getTaskCards(page)).toHaveCount(0)

  await setTime(page, '2027-01-15T05:00:00.000Z')
  await expect(getTaskCards(page).first()).toBeVisible()
  await expect(page.getByText('“Left my phone in the kitchen.”')).toBeVisible()
})

test('when a new user follows a book for two days, reaches a 2-day streak', async ({ page }) => {
  await setInitialControls(page, { time: MORNING })
  await page.goto('/')
  await openFirstChapter(page)
  await saveReflectNote(page)
  await goBack(page)
  await completeDoTask(page)
  await sealDay(page, 'A good start.')
  await leaveSealResult(page)
  await getButton(page, 'No thanks').click()

  await setTime(page, '2027-01-15T19:00:00.000Z')
  await completeDoTask(page)
  await sealDay(page)

  await expect(page.getByText('2-day streak').last()).toBeVisible()
  await expect
    .poll(async () => (await readServerRecords(await getUserId(page), 'streak'))[0].sealedRanges)
    .toEqual([{ first: '2027-01-14', last: '2027-01-15' }])
})

test('when a note is saved offline, gets its reply after a relaunch', async ({ page }) => {
  await launchWithSeed(page, 'day1')
  await setConnected(page, false)
  await saveReflectNote(page)
  await expect(page.getByText('Reply pending')).toBeVisible()

  await relaunch(page)
  await getTaskCards(page).filter({ hasText: 'Done' }).click()
  await setConnected(page, true)

  await expect(getButton(page, 'Reply to Marcus')).toBeVisible()
})

test('when the app is killed while a note is typed, restores the draft', async ({ page }) => {
  await launchWithSeed(page, 'day1')
  await openTask(page, 'Reflect')
  await appendToNote(page, 'the sofa, then the phone. '.repeat(12))
  const draft = await getNoteField(page).inputValue()
  await page.waitForTimeout(100)

  await relaunch(page)
  await openTask(page, 'Reflect')

  await expect(getNoteField(page)).toHaveValue(draft)
})

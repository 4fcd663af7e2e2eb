import { expect, test } from './support'
import {
  getTime,
  getUserId,
  loadSeed,
  readServerRecords,
  reinstall,
  relaunch,
  setInitialControls,
} from './support/devControls'

const TIME = '2027-03-01T09:00:00.000Z'

test.beforeEach(async ({ page }) => {
  await setInitialControls(page, { time: TIME, launchOptions: { seedName: 'streak6' } })
  await page.goto('/')
})

test('when a seed loads, the server builds it on the clock of that page', async ({ page }) => {
  const [streak] = await readServerRecords(await getUserId(page), 'streak')

  expect(streak.sealedRanges).toEqual([{ first: '2027-02-23', last: '2027-02-28' }])
})

test('when the preview relaunches, keeps its account and clock', async ({ page }) => {
  const userId = await getUserId(page)
  await relaunch(page)

  expect(await getUserId(page)).toBe(userId)
  expect(await getTime(page)).toContain('2027-03-01T09:0')
})

test('when another seed loads, starts a new guest', async ({ page }) => {
  const userId = await getUserId(page)
  await loadSeed(page, 'day120')

  expect(await getUserId(page)).not.toBe(userId)
})

test('when the preview is reinstalled, has no account', async ({ page }) => {
  await reinstall(page)

  await expect(getUserId(page)).rejects.toThrow('No user is signed in')
})

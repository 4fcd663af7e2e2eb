import { getTaskUrl } from '@domain/links'
import { expect, test } from './support'
import { openLink, relaunch, setInitialControls, waitForDevApi } from './support/devControls'
import { readWidgetTasks } from './support/readWidgetTasks'

test.beforeEach(async ({ page }) => {
  const launchOptions = { seedName: 'day1' } as const
  await setInitialControls(page, { time: '2027-03-01T09:00:00Z', launchOptions })
  await page.goto('/')
  await waitForDevApi(page)
})

test('when a task link launches the app, opens the task above Today', async ({ page }) => {
  const [task] = await readWidgetTasks(page)

  await relaunch(page, { initialUrl: task.url })

  await expect(page.getByRole('heading', { name: task.title })).toBeVisible()
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible()
})

test('when a link names a hidden task, leaves the open screen for Today', async ({ page }) => {
  await page.getByRole('button', { name: 'Settings' }).click()

  await openLink(page, getTaskUrl('task:atomic-habits:5:1'))

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeHidden()
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible()
})

import { expect, test } from './support'
import {
  getUserId,
  queueWidgetTap,
  readServerRecords,
  resumeApp,
  setInitialControls,
  setTime,
} from './support/devControls'
import { readWidgetTasks } from './support/readWidgetTasks'

const TAP_TIME = '2027-03-01T18:00:00.000Z'

test('when the app resumes the day after a widget tap, the task counts for the date of the tap', async ({
  page,
}) => {
  const launchOptions = { seedName: 'day1' } as const
  await setInitialControls(page, { time: '2027-03-01T09:00:00Z', launchOptions })
  await page.goto('/')
  const taskId = (await readWidgetTasks(page)).find((task) => task.kind === 'do')!.id
  const timestampMs = Date.parse(TAP_TIME)
  await queueWidgetTap(page, { taskId, date: '2027-03-01', timestampMs, timeZone: 'Europe/London' })

  await setTime(page, '2027-03-02T09:00:00Z')
  await resumeApp(page)

  const userId = await getUserId(page)
  await expect
    .poll(async () => (await readServerRecords(userId, 'task')).find(({ id }) => id === taskId))
    .toMatchObject({ doneAt: TAP_TIME, doneOn: '2027-03-01' })
  expect((await readWidgetTasks(page)).map(({ id }) => id)).not.toContain(taskId)
})

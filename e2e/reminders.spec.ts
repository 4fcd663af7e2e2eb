import { expect, test } from './support'
import { getScheduledReminders, setInitialControls, waitForDevApi } from './support/devControls'

test('when the user picks a time and the mentor’s question, schedules 14 such reminders', async ({
  page,
}) => {
  const launchOptions = { seedName: 'streak6' } as const
  await setInitialControls(page, { time: '2027-03-01T09:00:00Z', launchOptions })
  await page.goto('/')
  await waitForDevApi(page)
  await page.getByRole('button', { name: 'Settings' }).click()

  await page.getByRole('switch', { name: 'Daily reminder' }).click()
  await page.getByRole('button', { name: /Time/ }).click()
  await page.getByLabel('Time', { exact: true }).fill('20:15')
  await page.getByRole('radio', { name: 'Mentor’s question' }).click()

  await expect
    .poll(async () => (await getScheduledReminders(page))[13])
    .toEqual({ time: '2027-03-14T20:15:00.000Z', text: expect.stringContaining('(AI) asks\n') })
})

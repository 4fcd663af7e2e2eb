import { createFakeReminders } from '@dev/fakes/createFakeReminders'
import { replaceReminders } from './replaceReminders'

const createReminders = (title) => [1, 2].map((timeMs) => ({ timeMs, title, body: 'Body' }))

test('when an unfinished call is aborted, only the next call leaves reminders', async () => {
  const service = createFakeReminders()
  const controller = new AbortController()

  const firstCall = replaceReminders(service, createReminders('Old'), controller.signal)
  controller.abort()
  await replaceReminders(service, createReminders('New'), new AbortController().signal)
  await firstCall

  expect(service.getScheduledReminders().map(({ text }) => text)).toEqual([
    'New\nBody',
    'New\nBody',
  ])
})

import { getZonedTimestamp } from '@domain/calendar'
import { selectWidgetContent } from '@domain/widget'
import { completeTasks, createTestAccount, openNextChapter, sealDates } from '@test/harness'
import { getWidgetTimeline } from './getWidgetTimeline'

/** Returns what the widget shows at `localTime` if the app writes its timeline now and closes. */
async function readContent(device, localTime = '2027-03-01 09:00') {
  const [date, time] = localTime.split(' ')
  const timestamp = getZonedTimestamp(date, time, device.services.clock.getTimeZone())
  const { entry, task } = selectWidgetContent(await device.read(getWidgetTimeline), [], timestamp)
  return { task, title: (task ?? entry.message).title, streakLabel: entry.streakLabel }
}

const skipTask = (taskId) => ({ type: 'skipTask', payload: { taskId, date: '2027-03-01' } })

test('when there is no book, asks for one', async () => {
  expect((await readContent(await createTestAccount({ bookIds: [] }))).title).toBe('Choose a book')
})

test('when no chapter is open, offers the next one', async () => {
  expect((await readContent(await createTestAccount())).title).toBe('A new chapter is ready')
})

test('when a task is finished, shows the next one with its position and link', async () => {
  const device = await createTestAccount()
  await openNextChapter(device)
  await device.run(skipTask('task:book:1:1'))

  expect((await readContent(device)).task).toMatchObject({
    kind: 'do',
    title: 'Do task 1',
    positionLabel: 'Task 2 of 2',
    url: 'heartwood://task/task%3Abook%3A1%3A2',
  })
})

test('when every task is done, says so', async () => {
  const device = await createTestAccount()
  await completeTasks(device)

  expect((await readContent(device)).title).toBe('Tasks done')
})

test('when every task is skipped, does not offer to seal', async () => {
  const device = await createTestAccount()
  await openNextChapter(device)
  await device.run(skipTask('task:book:1:1'), skipTask('task:book:1:2'))

  expect((await readContent(device)).title).toBe('No tasks left today')
})

test('when the day is sealed and the app stays closed, shows the next task from 05:00', async () => {
  const device = await createTestAccount()
  await sealDates(device, '2027-03-01', '2027-03-01')

  expect((await readContent(device, '2027-03-02 04:59')).title).toBe('Next tasks tomorrow')
  expect((await readContent(device, '2027-03-02 05:00')).title).toBe('Reflect task 2')
})

test('when the app stays closed until the streak lapses, stops showing the streak', async () => {
  const device = await createTestAccount()
  await sealDates(device, '2027-03-01', '2027-03-02')

  expect((await readContent(device, '2027-03-03 09:00')).streakLabel).toBe('2-day streak')
  expect((await readContent(device, '2027-03-20 09:00')).streakLabel).toBeNull()
})

test('when the user has written a note, holds none of its text', async () => {
  const device = await createTestAccount()
  await completeTasks(device, 'I quarrelled with Imogen.')

  expect(JSON.stringify(await device.read(getWidgetTimeline))).not.toContain('Imogen')
})

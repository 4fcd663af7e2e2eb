import { createTestAccount, openNextChapter, readPoints } from '@test/harness'
import { applyWidgetTaps } from './applyWidgetTaps'

const DO_TASK_ID = 'task:book:1:2'
const TAP_TIME = '2027-03-01T23:30:00.000Z'

async function createDevice() {
  const device = await createTestAccount({ localTime: '2027-03-01 09:00' })
  await openNextChapter(device)
  device.setLocalTime('2027-03-01 19:00')
  return device
}

function queueTap(device, overrides = {}) {
  const tap = {
    taskId: DO_TASK_ID,
    date: '2027-03-01',
    timestampMs: Date.parse(TAP_TIME),
    timeZone: 'America/New_York',
    ...overrides,
  }
  device.services.widgetStorage.queueTap(JSON.stringify(tap))
}

const readTask = (device) => device.read(({ records }) => records.get('task', DO_TASK_ID))

test('when the app opens two days after a tap, the task counts for the date of the tap', async () => {
  const device = await createDevice()
  queueTap(device)
  device.setLocalTime('2027-03-03 09:00')

  await applyWidgetTaps(device.session)
  await device.sync()

  expect(await readTask(device)).toMatchObject({ doneAt: TAP_TIME, doneOn: '2027-03-01' })
})

test('when the tap is on the last entry after its date, counts for the date of the tap', async () => {
  const device = await createDevice()
  queueTap(device, { timestampMs: Date.parse('2027-03-09T15:00:00Z') })
  device.setLocalTime('2027-03-10 09:00')

  await applyWidgetTaps(device.session)

  expect((await readTask(device)).doneOn).toBe('2027-03-09')
})

test('when the clock was set back after the tap, dates the task now', async () => {
  const device = await createDevice()
  queueTap(device, { timestampMs: Date.parse('2027-04-01T00:00:00Z') })

  await applyWidgetTaps(device.session)

  expect((await readTask(device)).doneAt).toBe(device.services.clock.now().toISOString())
})

test('when Done is tapped twice in the app and in the widget, earns the points once', async () => {
  const device = await createDevice()
  const action = { type: 'completeTask', payload: { taskId: DO_TASK_ID, date: '2027-03-01' } }
  await device.run(action, action)
  queueTap(device)

  await applyWidgetTaps(device.session)
  await device.sync()

  expect((await readPoints(device)).body).toBe(4)
})

test('when the queue is applied twice at once, earns the points once', async () => {
  const device = await createDevice()
  queueTap(device)

  await Promise.all([applyWidgetTaps(device.session), applyWidgetTaps(device.session)])

  expect((await readPoints(device)).body).toBe(4)
})

test.each([
  ['an unknown task', { taskId: 'task:other:1:1' }],
  ['a hidden task', { taskId: 'task:book:2:2' }],
  ['a Reflect task', { taskId: 'task:book:1:1' }],
  ['an invalid time', { timestampMs: 1e300 }],
  ['an invalid zone', { timeZone: 'Mars/Olympus' }],
])('when a tap has %s, drops it and applies the next tap', async (_fault, overrides) => {
  const device = await createDevice()
  queueTap(device, overrides)
  queueTap(device)

  await applyWidgetTaps(device.session)

  expect(await readPoints(device)).toMatchObject({ body: 4, mind: 0 })
  expect(await device.services.widgetStorage.readTaps()).toEqual([])
})

test('when the database write fails, keeps the tap', async () => {
  const device = await createDevice()
  queueTap(device)
  jest.spyOn(device.session.database, 'write').mockRejectedValueOnce(new Error('Disk full'))

  await expect(applyWidgetTaps(device.session)).rejects.toThrow('Disk full')

  expect(await device.services.widgetStorage.readTaps()).toHaveLength(1)
})

import { closeSession, getDatabaseName, openSession } from '@/session'
import { AppError } from '@domain/errors'
import {
  completeTasks,
  createTestAccount,
  listNotes,
  readAgenda,
  readPoints,
  readStreak,
  sealDates,
  sealToday,
  type TestDevice,
} from '@test/harness'

const BATCH_SIZES = { commandsPerPush: 25, recordsPerPage: 20 }
const PRACTICE_ID = 'practice:task:book:1:2'

const setCheckOff = (device: TestDevice, checked: boolean) =>
  device.run({
    type: 'setCheckOff',
    payload: { practiceId: PRACTICE_ID, date: '2027-03-06', checked },
  })

let device: TestDevice

/** A reinstalled app on the sixth day of a streak, before any page of its history has arrived. */
beforeEach(async () => {
  device = await createTestAccount({ chapterCount: 8 })
  await sealDates(device, '2027-03-01', '2027-03-05')
  device.setLocalTime('2027-03-06 09:00')
  await device.run({
    type: 'keepPractice',
    payload: { taskId: 'task:book:1:2', replacedPracticeId: null },
  })
  await setCheckOff(device, true)
  await device.sync()

  await closeSession(device.session)
  await device.services.sqlStorage.delete(getDatabaseName(device.userId))
  device.session = await openSession(device.services, device.userId, BATCH_SIZES)
})

afterEach(() => closeSession(device.session))

test('when the history has not arrived, shows today’s tasks and the streak', async () => {
  expect((await listNotes(device)).length).toBeLessThan(5)
  expect((await readAgenda(device)).openTasks).toHaveLength(2)
  expect((await readStreak(device)).current).toBe(5)
})

test('when the day is sealed before the history arrives, can do the next day’s tasks', async () => {
  await completeTasks(device)
  await sealToday(device)
  device.setLocalTime('2027-03-07 09:00')

  await completeTasks(device)

  expect((await readAgenda(device)).completedTasks).toHaveLength(2)
})

test('when a check-off is undone before the history arrives, removes its points', async () => {
  const { body } = await readPoints(device)

  await setCheckOff(device, false)

  expect((await readPoints(device)).body).toBe(body - 2)
})

test('when the history arrives in pages, reports progress from 0 until it is complete', async () => {
  const fractions: (number | null)[] = []
  device.session.sync.status.subscribe((status) => fractions.push(status.historyProgress))

  await device.session.sync.synchronize()

  const pageFractions = fractions.filter((fraction) => fraction !== null)
  expect(pageFractions).toEqual([...pageFractions].sort())
  expect(new Set(pageFractions).size).toBeGreaterThan(1)
  expect([fractions[0], fractions.at(-1)]).toEqual([0, null])
})

test('when the connection drops between pages, resumes after the stored page', async () => {
  const { backend } = device.services
  const { listRecords } = backend
  const spy = jest
    .spyOn(backend, 'listRecords')
    .mockImplementationOnce(listRecords)
    .mockRejectedValueOnce(new AppError('offline'))
  await expect(device.sync()).rejects.toMatchObject({ code: 'offline' })

  await device.sync()

  expect(spy.mock.calls.filter(([, cursor]) => cursor === null)).toHaveLength(1)
  expect(await listNotes(device)).toHaveLength(5)
})

test('when the app launches offline before its history has arrived, still reports progress', async () => {
  device.services.connectivity.setConnected(false)

  await device.relaunch()

  expect(device.session.sync.status.getState().historyProgress).toBe(0)
})

import { editNote } from '@/notes/operations/editNote'
import { applyWidgetTaps } from '@/widget/operations/applyWidgetTaps'
import { AppError } from '@domain/errors'
import { sumPoints } from '@domain/progress'
import {
  completeTasks,
  createTestAccount,
  createTestDevice,
  listNotes,
  openNextChapter,
  readAgenda,
  readPoints,
  readStreak,
  sealDates,
  sealToday,
  type TestDevice,
  writeNote,
} from '@test/harness'

const DATE = '2027-03-01'
const DO_TASK_ID = 'task:book:1:2'
const REFLECT_TARGET = { type: 'task', id: 'task:book:1:1' } as const
const PRACTICE_ID = `practice:${DO_TASK_ID}`

async function createOpenAccount(options?: Parameters<typeof createTestAccount>[0]) {
  const device = await createTestAccount(options)
  await openNextChapter(device)
  await device.sync()
  return device
}

async function createPracticeAccount() {
  const device = await createOpenAccount()
  await device.run({
    type: 'keepPractice',
    payload: { taskId: DO_TASK_ID, replacedPracticeId: null },
  })
  return device
}

/** The server handles the next call to `callableName`, but its response never arrives. */
function dropNextResponse({ services: { backend } }: TestDevice, callableName: string) {
  const { call } = backend
  backend.call = async (name, request) => {
    const response = await call(name, request)
    if (name !== callableName) return response
    backend.call = call
    throw new AppError('timeout')
  }
}

const listMessages = ({ server, userId }: TestDevice, kind: string) =>
  server.listRecords(userId, 'message').filter((message) => message.kind === kind)

const listTexts = async (device: TestDevice) =>
  (await listNotes(device)).map((note) => note.text).sort()

test('when Done is tapped twice and in the widget, earns 4 points once', async () => {
  const device = await createOpenAccount()
  const { clock, widgetStorage } = device.services
  const payload = { taskId: DO_TASK_ID, date: DATE }
  const tap = { ...payload, timestampMs: clock.now().getTime(), timeZone: clock.getTimeZone() }
  widgetStorage.queueTap(JSON.stringify(tap))

  await Promise.all([
    device.run({ type: 'completeTask', payload }),
    device.run({ type: 'completeTask', payload }),
    applyWidgetTaps(device.session),
  ])
  await device.sync()

  expect(await readPoints(device)).toEqual({ body: 4, mind: 0, soul: 0, spirit: 0 })
})

test.each(['applyCommands', 'sealDay'])(
  'when the seal’s %s response is dropped and retried, earns one point and one question',
  async (callableName) => {
    const device = await createOpenAccount()
    await completeTasks(device)
    await sealToday(device)
    dropNextResponse(device, callableName)

    await expect(device.sync()).rejects.toMatchObject({ code: 'timeout' })
    await device.sync()

    expect((await readPoints(device)).spirit).toBe(1)
    expect(listMessages(device, 'sealQuestion')).toHaveLength(1)
  },
)

test('when a practice is toggled five times and ends checked, earns 2 points in all', async () => {
  const device = await createPracticeAccount()

  for (const checked of [true, false, true, false, true]) {
    await device.run({
      type: 'setCheckOff',
      payload: { practiceId: PRACTICE_ID, date: DATE, checked },
    })
  }
  await device.sync()

  expect(sumPoints(await readPoints(device))).toBe(2)
})

test('when a note is saved, edited, deleted and written again, earns one note point', async () => {
  const device = await createPracticeAccount()
  const target = { type: 'practice', id: PRACTICE_ID } as const

  await editNote(device.session, await writeNote(device, target, 'First'), 'Second')
  const [{ id: noteId, version: baseVersion }] = await listNotes(device)
  await device.run({ type: 'deleteNote', payload: { noteId, baseVersion } })
  await writeNote(device, target, 'Third')
  await device.sync()

  expect(sumPoints(await readPoints(device))).toBe(1)
})

test('when an offline Reflect note outlives a kill, shows it throughout and gets one reply', async () => {
  const device = await createOpenAccount()
  const readState = async () => [await listTexts(device), (await readPoints(device)).mind]
  device.services.connectivity.setConnected(false)

  await writeNote(device, REFLECT_TARGET, 'The sofa.')
  await expect(device.sync()).rejects.toMatchObject({ code: 'offline' })
  expect(await readState()).toEqual([['The sofa.'], 4])

  await device.relaunch()
  expect(await readState()).toEqual([['The sofa.'], 4])

  device.services.connectivity.setConnected(true)
  await device.sync()
  expect(await readState()).toEqual([['The sofa.'], 4])
  expect(listMessages(device, 'reply')).toHaveLength(1)
})

test('when an offline seal arrives two days later, counts it and offers to rescue the gap', async () => {
  const device = await createTestAccount({ localTime: '2027-02-14 09:00' })
  await sealDates(device, '2027-02-14', '2027-02-17')
  device.setLocalTime('2027-02-18 22:30')
  await completeTasks(device)
  await sealToday(device)

  device.setLocalTime('2027-02-20 08:00')
  await device.sync()

  expect(await readStreak(device)).toMatchObject({ current: 5, rescuableDate: '2027-02-19' })
})

test('when two devices edit one note, keeps both texts on both', async () => {
  const phone = await createOpenAccount({ localTime: `${DATE} 08:00` })
  const note = await writeNote(phone, REFLECT_TARGET, 'Original')
  await phone.sync()
  const tablet = await createTestDevice(phone.server, phone.userId)

  phone.setLocalTime(`${DATE} 09:00`)
  await editNote(phone.session, note, 'Offline edit')
  tablet.setLocalTime(`${DATE} 10:00`)
  await editNote(tablet.session, note, 'Online edit')
  await tablet.sync()
  phone.setLocalTime(`${DATE} 11:00`)
  await phone.sync()
  await tablet.sync()

  expect(await listTexts(phone)).toEqual(['Offline edit', 'Online edit'])
  expect(await listTexts(tablet)).toEqual(['Offline edit', 'Online edit'])
})

test('when another device opens a chapter before offline days arrive, keeps their streak', async () => {
  const phone = await createTestAccount()
  const tablet = await createTestDevice(phone.server, phone.userId)
  for (const date of [DATE, '2027-03-02', '2027-03-03']) {
    phone.setLocalTime(`${date} 20:00`)
    await completeTasks(phone)
    await sealToday(phone)
  }
  tablet.setLocalTime('2027-03-04 09:00')
  await openNextChapter(tablet)
  await tablet.sync()

  await phone.sync()

  expect((await readStreak(phone)).current).toBe(3)
})

test('when a free user changes books offline after a seal, keeps the next day’s work', async () => {
  const device = await createTestAccount({
    localTime: '2027-02-01 09:00',
    bookIds: ['book', 'other'],
  })
  await sealDates(device, DATE, DATE)
  await device.run({ type: 'stopBook', payload: { planId: 'plan:other' } })
  device.setLocalTime('2027-03-02 09:00')
  await completeTasks(device)

  await device.sync()

  expect(device.session.sync.status.getState().rejection).toBeNull()
  expect((await readAgenda(device)).completedTasks).toHaveLength(2)
})

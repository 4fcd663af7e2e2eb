import { getCalendars } from 'expo-localization'
import { completeTasks, createTestAccount } from '@test/harness'
import { keepPractice } from './keepPractice'
import { listPractices } from './listPractices'
import { removePractice } from './removePractice'
import { setCheckOff } from './setCheckOff'

const TASK_ID = 'task:book:1:2'
const PRACTICE_ID = `practice:${TASK_ID}`

/** Keeps a practice on Tuesday 2 March, and checks it off that day. */
async function createDeviceWithPractice() {
  const device = await createTestAccount({ localTime: '2027-03-02 09:00' })
  await completeTasks(device)
  await keepPractice(device.session, TASK_ID)
  await setCheckOff(device.session, PRACTICE_ID, true)
  return device
}

const readSummary = async (device) => (await device.read(listPractices))[0]

test('when a day was skipped, marks only that day as missed', async () => {
  const device = await createDeviceWithPractice()
  device.setLocalTime('2027-03-04 09:00')

  expect((await readSummary(device)).weekMarks.map((mark) => mark.state)).toEqual([
    'inactive',
    'done',
    'missed',
    'due',
    'inactive',
    'inactive',
    'inactive',
  ])
})

test('when the week starts on Sunday, the marks do too', async () => {
  const device = await createDeviceWithPractice()
  jest.mocked(getCalendars).mockReturnValueOnce([{ firstWeekday: 1 }])

  expect((await readSummary(device)).weekMarks[0].date).toBe('2027-02-28')
})

test.each([
  ['04:59', true],
  ['05:00', false],
])('when it is %s after a check-off, isDoneToday is %s', async (time, expected) => {
  const device = await createDeviceWithPractice()
  device.setLocalTime(`2027-03-03 ${time}`)

  expect((await readSummary(device)).isDoneToday).toBe(expected)
})

test('when a check-off is undone, the practice is due again', async () => {
  const device = await createDeviceWithPractice()
  await setCheckOff(device.session, PRACTICE_ID, false)

  expect(await readSummary(device)).toMatchObject({
    isDoneToday: false,
    practice: { checkOffCount: 0 },
  })
})

test('when a practice is removed, leaves it out', async () => {
  const device = await createDeviceWithPractice()
  await removePractice(device.session, PRACTICE_ID)

  expect(await device.read(listPractices)).toEqual([])
})

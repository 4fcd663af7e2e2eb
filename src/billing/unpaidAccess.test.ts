import { createAdjustableClock } from '@dev/fakes/createAdjustableClock'
import { getUser } from '@domain/records'
import {
  createTestAccount,
  createTestDevice,
  openNextChapter,
  type TestDevice,
} from '@test/harness'

/** A free account that has opened the chapter of 03-20, on a device with its own clock. */
let device: TestDevice

const countServerChapters = () =>
  device.server.listRecords(device.userId, 'chapter').filter(({ openedOn }) => openedOn).length

/** Sends the command as a modified app would, without the device's own check. */
function sendOpenChapter(order: number, date: string, timeZone = 'UTC') {
  const command = {
    id: device.services.createId(),
    type: 'openChapter',
    occurredAt: `${date}T12:00:00.000Z`,
    timeZone,
    payload: { chapterId: `chapter:book:${order}`, date, allowanceDate: date },
  }
  return device.server.call(device.userId, 'applyCommands', { commands: [command] })
}

beforeEach(async () => {
  const { server, userId } = await createTestAccount({
    localTime: '2027-03-01 12:00',
    timeZone: 'UTC',
  })
  server.clock.setTime(new Date('2027-03-20T12:00:00Z'))
  device = await createTestDevice(server, userId, { clock: createAdjustableClock() })
  device.setLocalTime('2027-03-20 12:00', 'UTC')
  await openNextChapter(device)
  await device.sync()
})

it('when the device clock is set forward, takes the extra chapter back at the next sync', async () => {
  device.setLocalTime('2027-03-25 12:00')

  await openNextChapter(device)
  await device.sync()

  expect(countServerChapters()).toBe(1)
  expect(
    await device.read(({ records }) => records.get('chapter', 'chapter:book:2')),
  ).toMatchObject({ openedOn: null })
})

it.each(['2027-03-10', '2027-03-19', '2027-03-20', '2027-03-21'])(
  'when a command claims the date %s, opens no extra chapter',
  async (date) => {
    await sendOpenChapter(2, date)

    expect(countServerChapters()).toBe(1)
  },
)

it('when the zone is moved a day ahead and back, opens no more than one chapter a date', async () => {
  await sendOpenChapter(2, '2027-03-21', 'Pacific/Kiritimati')
  device.server.clock.setTime(new Date('2027-03-21T09:00:00Z'))

  await sendOpenChapter(3, '2027-03-21')

  expect(countServerChapters()).toBe(2)
})

it('when a settings command carries proActive, grants nothing', async () => {
  const payload = { proActive: true, proRenewsAt: '2099-01-01T00:00:00.000Z' }
  const envelope = { occurredAt: '2027-03-20T12:00:00.000Z', timeZone: 'UTC' }
  const command = { ...envelope, id: device.services.createId(), type: 'updateSettings', payload }

  const response = await device.server.call(device.userId, 'applyCommands', { commands: [command] })

  expect(response.outcomes).toEqual([{ rejection: 'invalid-input' }])
})

it('when createAccount is repeated, does not extend full access', async () => {
  const readUser = () => getUser(device.server.readRecords(device.userId))
  const user = await readUser()

  const profile = { age: 34, goals: ['habits'], aiConsent: true, timeZone: 'UTC' }
  await device.server.call(device.userId, 'createAccount', profile)

  expect(await readUser()).toEqual(user)
})

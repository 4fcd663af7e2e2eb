import { getLocalValue, getNewNoteDraftKey } from '@/data'
import { AppError } from '@domain/errors'
import {
  completeTasks,
  createTestAccount,
  createTestDevice,
  listNotes,
  openNextChapter,
  readAgenda,
  readPoints,
  type TestDevice,
  writeNote,
} from '@test/harness'
import { countOutboxEntries } from './outbox'

const TARGET = { type: 'task', id: 'task:book:1:1' } as const

const getStatus = (device: TestDevice) => device.session.sync.status.getState()

const countQueuedCommands = (device: TestDevice) => device.session.database.read(countOutboxEntries)

describe('when the server rejects a command', () => {
  /** The device's clock is a week ahead of the server's. */
  async function createDeviceInFuture() {
    const { server, userId, services } = await createTestAccount()
    const device = await createTestDevice(server, userId, { clock: { ...services.clock } })
    device.services.clock.now = () => new Date('2027-03-08T14:00:00Z')
    await openNextChapter(device)
    return device
  }

  test('undoes it on the device', async () => {
    const device = await createDeviceInFuture()
    await device.run({
      type: 'completeTask',
      payload: { taskId: 'task:book:1:2', date: '2027-03-08' },
    })

    await device.sync()

    expect((await readAgenda(device)).sections).toEqual([])
    expect((await readPoints(device)).body).toBe(0)
  })

  test('reports its code', async () => {
    const device = await createDeviceInFuture()

    await device.sync()

    expect(getStatus(device).rejection).toEqual({ code: 'invalid-date' })
  })

  test('keeps a note that followed it', async () => {
    const device = await createDeviceInFuture()
    await completeTasks(device, 'The sofa.')

    await device.sync()

    expect(await listNotes(device)).toMatchObject([{ text: 'The sofa.', date: '2027-03-01' }])
  })
})

test('when the server rejects a note, restores its text as a draft', async () => {
  const device = await createTestAccount()
  await writeNote(device, TARGET, 'The sofa.')
  jest
    .spyOn(device.services.backend, 'call')
    .mockResolvedValueOnce({ outcomes: [{ rejection: 'invalid-input' }] })

  await device.sync()

  const draft = await device.read(({ connection }) =>
    getLocalValue(connection, getNewNoteDraftKey(TARGET)),
  )
  expect(draft).toBe('The sofa.')
})

test('when another account signs in between two batches, sends it no command', async () => {
  const device = await createTestAccount()
  const { server, services } = device
  for (let count = 0; count < 26; count++) await writeNote(device, TARGET, `Note ${count}`)
  const otherUserId = await server.createAccount()
  const { call } = services.backend
  services.backend.call = async (name, request) => {
    const response = await call(name, request)
    services.authentication.getUserId = async () => otherUserId
    return response
  }

  await expect(device.sync()).rejects.toMatchObject({ code: 'unauthenticated' })

  expect(server.listRecords(otherUserId, 'note')).toEqual([])
  expect(await countQueuedCommands(device)).toBe(1)
})

test('when nothing changed, reads one document', async () => {
  const device = await createTestAccount()
  const { operationCounts } = device.server.store
  operationCounts.reads = 0

  await device.sync()

  expect(operationCounts.reads).toBe(1)
})

describe('in the background', () => {
  afterEach(() => {
    jest.useRealTimers()
  })

  test('when the connection returns, sends the outbox and fetches the reply', async () => {
    const device = await createTestAccount()
    device.services.connectivity.setConnected(false)
    device.session.sync.start()
    await writeNote(device, TARGET, 'The sofa.')
    await device.session.sync.waitUntilIdle()

    device.services.connectivity.setConnected(true)
    await device.session.sync.waitUntilIdle()

    expect(await listNotes(device)).toMatchObject([{ replyStatus: 'replied' }])
  })

  test('when the server is unavailable, retries until it answers', async () => {
    const device = await createTestAccount()
    await openNextChapter(device)
    jest.useFakeTimers()
    jest.spyOn(device.services.backend, 'call').mockRejectedValueOnce(new AppError('unavailable'))
    device.session.sync.start()

    await jest.advanceTimersByTimeAsync(1000)
    await device.session.sync.waitUntilIdle()

    expect(await countQueuedCommands(device)).toBe(0)
  })

  test('when the account was deleted elsewhere, reports it and keeps the notes', async () => {
    const device = await createTestAccount()
    await writeNote(device, TARGET, 'The sofa.')
    await device.server.call(device.userId, 'deleteAccount', {})

    device.session.sync.start()
    await device.session.sync.waitUntilIdle()

    expect(getStatus(device).accountProblem).toBe('account-deleted')
    expect(await listNotes(device)).toHaveLength(1)
  })
})

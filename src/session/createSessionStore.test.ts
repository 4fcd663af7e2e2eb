import {
  createSqlFault,
  createTestAccount,
  createTestServer,
  createTestServices,
  listNotes,
  type TestServices,
  writeNote,
} from '@test/harness'
import { ACTIVE_USER_ID_KEY, createSessionStore, type SessionStore } from './createSessionStore'
import { getDatabaseName } from './openSession'

let store: SessionStore

afterEach(() => store.close())

/** The account's one note is queued, and the device is offline. */
async function createDeviceWithNote() {
  const device = await createTestAccount()
  await writeNote(device, { type: 'task', id: 'task:book:1:1' }, 'The sofa.')
  device.services.connectivity.setConnected(false)
  store = createSessionStore(device.services)
  return device
}

async function countTables({ sqlStorage }: TestServices, userId: string) {
  const driver = await sqlStorage.open(getDatabaseName(userId))
  return (await driver.execute('SELECT name FROM sqlite_schema', [])).length
}

test('when the device holds no account, restores to signedOut', async () => {
  store = createSessionStore(createTestServices(createTestServer()))

  await store.restore()

  expect(store.state.getState()).toEqual({ status: 'signedOut' })
})

test('when the device is offline and Auth never answers, restores the account', async () => {
  const { services, userId } = await createDeviceWithNote()
  services.authentication.getUserId = () => new Promise(() => undefined)

  await store.restore()

  expect(store.state.getState()).toMatchObject({ status: 'ready', session: { userId } })
})

test('when restore is called twice at once, opens the database once', async () => {
  const { services } = await createDeviceWithNote()
  const open = jest.spyOn(services.sqlStorage, 'open')

  await Promise.all([store.restore(), store.restore()])

  expect(open).toHaveBeenCalledTimes(1)
})

test('when the database fails to open, reports it and restores on a retry', async () => {
  const device = await createDeviceWithNote()
  const fault = createSqlFault(device.services)
  fault.pattern = /user_version/
  await store.restore()
  expect(store.state.getState().status).toBe('failed')
  expect(device.services.reportedErrors).toHaveLength(1)

  fault.pattern = null
  await store.restore()

  expect(store.state.getState().status).toBe('ready')
})

test('when another account cannot be loaded, keeps the current one and its notes', async () => {
  const device = await createDeviceWithNote()
  await store.restore()

  await expect(store.start(await device.server.createAccount())).rejects.toMatchObject({
    code: 'offline',
  })

  expect(await device.services.keyValueStorage.getItem(ACTIVE_USER_ID_KEY)).toBe(device.userId)
  expect(await listNotes(device)).toHaveLength(1)
})

test('when another account starts, removes the previous account’s database', async () => {
  const { server, services, userId } = await createDeviceWithNote()
  await store.restore()
  const otherUserId = await server.createAccount()
  services.connectivity.setConnected(true)

  await store.start(otherUserId)

  expect(store.state.getState()).toMatchObject({ session: { userId: otherUserId } })
  expect(await countTables(services, userId)).toBe(0)
})

test('when the session ends, signs out and removes the database', async () => {
  const { services, userId } = await createDeviceWithNote()
  await store.restore()

  await store.end()

  expect(store.state.getState()).toEqual({ status: 'signedOut' })
  expect(await services.authentication.getUserId()).toBeNull()
  expect(await countTables(services, userId)).toBe(0)
})

import { AppError } from '@domain/errors'
import {
  completeTasks,
  createTestAccount,
  sealToday,
  type TestDevice,
  type TestServer,
} from '@test/harness'
import { savePurchase } from './test/savePurchase'

let device: TestDevice
let server: TestServer
let userId: string

const deleteAccount = (request = {}) => server.call(userId, 'deleteAccount', request)

beforeEach(async () => {
  device = await createTestAccount({ localTime: '2027-04-02 09:00' })
  ;({ server, userId } = device)
  await completeTasks(device)
  await sealToday(device)
  await device.sync()
  await server.call(userId, 'recordEntitlement', { receipt: await savePurchase(server) })
  const [message] = server.listRecords(userId, 'message')
  await server.call(userId, 'reportMentorMessage', { messageId: message?.id, reason: 'other' })
})

it('when it completes, leaves no document and no auth user', async () => {
  await deleteAccount()

  expect(server.store.listDocuments('')).toEqual([])
  expect(server.authUsers.has(userId)).toBe(false)
})

it("when another account took the purchase, keeps that account's documents", async () => {
  const otherId = await server.createAccount()
  await server.call(otherId, 'recordEntitlement', { receipt: await savePurchase(server) })
  const listOtherDocuments = () =>
    server.store.listDocuments('').filter((entry) => JSON.stringify(entry).includes(otherId))
  const otherDocuments = listOtherDocuments()

  await deleteAccount()

  expect(server.store.listDocuments('')).toEqual(otherDocuments)
})

it('when given an Apple code, revokes the token', async () => {
  await deleteAccount({ appleAuthorizationCode: 'code-1' })

  expect(server.revokedAppleCodes).toEqual(['code-1'])
})

it('when Apple refuses the revocation, still deletes the account', async () => {
  jest.spyOn(server.services.appleTokens, 'revoke').mockRejectedValue(new AppError('unavailable'))

  await deleteAccount({ appleAuthorizationCode: 'code-1' })

  expect(server.store.listDocuments('')).toEqual([])
})

describe.each([
  ['deleteDescendants', () => jest.spyOn(server.store, 'deleteDescendants')],
  ['deleteUser', () => jest.spyOn(server.services.authDirectory, 'deleteUser')],
])('a deletion interrupted in %s', (_, spyOnStep) => {
  beforeEach(async () => {
    spyOnStep().mockRejectedValueOnce(new Error('Interrupted'))
    await deleteAccount().catch(() => undefined)
  })

  it('when a device writes, refuses it', async () => {
    await expect(server.call(userId, 'applyCommands', { commands: [{}] })).rejects.toMatchObject({
      code: 'account-deleted',
    })
  })

  it('when called again, finishes', async () => {
    await deleteAccount()

    expect(server.store.listDocuments('')).toEqual([])
    expect(server.authUsers.has(userId)).toBe(false)
  })
})

it.each([
  ['createAccount', { age: 30, goals: ['habits'], aiConsent: true, timeZone: 'UTC' }],
  ['recordEntitlement', { receipt: { store: 'appStore', token: 'fake-receipt-purchase-1' } }],
] as const)('when an unexpired token calls %s afterwards, stores nothing', async (name, data) => {
  await deleteAccount()

  await expect(server.call(userId, name, data)).rejects.toMatchObject({ code: 'account-deleted' })
  expect(server.store.listDocuments('')).toEqual([])
})

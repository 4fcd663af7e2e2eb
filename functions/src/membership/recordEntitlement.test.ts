import { hasPaidAccess } from '@domain/access'
import type { Receipt } from '@domain/api'
import { getUser } from '@domain/records'
import { createTestServer, type TestServer } from '@test/harness'
import { getAccountPath } from '../store'
import { savePurchase } from './test/savePurchase'

let server: TestServer
let userId: string
let receipt: Receipt

const record = (callerId: string, sentReceipt: Receipt | null, isAutomatic = false) =>
  server.call(callerId, 'recordEntitlement', { receipt: sentReceipt, isAutomatic })
const readUser = (id = userId) => getUser(server.readRecords(id))
const hasAccessAt = async (time: string) => hasPaidAccess(await readUser(), new Date(time))

beforeEach(async () => {
  server = createTestServer()
  server.clock.setTime(new Date('2027-03-01T12:00:00Z'))
  userId = await server.createAccount()
  server.clock.setTime(new Date('2027-04-01T12:00:00Z'))
  receipt = await savePurchase(server)
})

it('when the store confirms the receipt, stores the entitlement', async () => {
  expect(await record(userId, receipt)).toEqual({ proActive: true })
  expect(await readUser()).toMatchObject({
    proActive: true,
    proPlan: 'monthly',
    proRenewsAt: '2027-05-01T12:00:00.000Z',
    proWillRenew: true,
  })
})

it('when the store does not know the receipt, grants nothing', async () => {
  await expect(record(userId, { store: 'appStore', token: 'unknown' })).rejects.toMatchObject({
    code: 'purchase-invalid',
  })
  expect(await readUser()).toMatchObject({ proActive: false })
})

it('when the request carries its own entitlement fields, grants nothing', async () => {
  const request = { receipt: null, proActive: true, proRenewsAt: '2099-01-01T00:00:00Z' }

  expect(await server.call(userId, 'recordEntitlement', request)).toEqual({ proActive: false })
})

it('when the purchase has expired, grants nothing', async () => {
  await savePurchase(server, { expiredAt: '2027-03-31T12:00:00.000Z' })

  expect(await record(userId, receipt)).toEqual({ proActive: false })
})

it('when a provider was linked, stores it as authProvider', async () => {
  server.authUsers.set(userId, 'google')

  await record(userId, null)

  expect(await readUser()).toMatchObject({ authProvider: 'google' })
})

describe('an account with a purchase', () => {
  beforeEach(() => record(userId, receipt))

  it('when the subscription renews, extends proRenewsAt at the next refresh', async () => {
    server.clock.setTime(new Date('2027-05-02T12:00:00Z'))

    await record(userId, null)

    expect(await readUser()).toMatchObject({ proRenewsAt: '2027-06-01T12:00:00.000Z' })
  })

  it('when no refresh follows the renewal date, keeps access for three days', async () => {
    expect(await hasAccessAt('2027-05-04T11:59:00Z')).toBe(true)
    expect(await hasAccessAt('2027-05-04T12:00:00Z')).toBe(false)
  })

  it('when the subscription is cancelled, keeps access to its end with no grace', async () => {
    await savePurchase(server, { cancelledAt: '2027-04-10T12:00:00.000Z' })

    await record(userId, null)

    expect(await hasAccessAt('2027-05-01T11:59:00Z')).toBe(true)
    expect(await hasAccessAt('2027-05-01T12:00:00Z')).toBe(false)
  })

  it('when the purchase is refunded, ends access at the next refresh', async () => {
    await savePurchase(server, { isRefunded: true })

    expect(await record(userId, receipt)).toEqual({ proActive: false })
  })

  it('when the store is unreachable, keeps the entitlement', async () => {
    jest.spyOn(server.services.purchaseVerifier, 'verify').mockRejectedValue(new Error('503'))

    await expect(record(userId, null)).rejects.toThrow('503')
    expect(await readUser()).toMatchObject({ proActive: true })
  })

  it('when nothing has changed, adds no revision', async () => {
    const accounts = await server.store.getAll([getAccountPath(userId)])

    await record(userId, receipt, true)

    expect(await server.store.getAll([getAccountPath(userId)])).toEqual(accounts)
  })

  it('when a device sends another, refunded purchase, keeps the active one', async () => {
    const refundedReceipt = await savePurchase(server, { id: 'other', isRefunded: true })

    expect(await record(userId, refundedReceipt)).toEqual({ proActive: true })
  })

  it('when it records another active purchase, releases the first', async () => {
    await record(userId, await savePurchase(server, { id: 'other', plan: 'yearly' }))

    expect(await readUser()).toMatchObject({ proPlan: 'yearly' })
    expect(server.store.listDocuments('purchases/')).toHaveLength(1)
  })

  describe('a second account', () => {
    let otherId: string

    beforeEach(async () => {
      otherId = await server.createAccount()
    })

    it('when it restores the purchase from a guest, moves it', async () => {
      expect(await record(otherId, receipt)).toEqual({ proActive: true })
      expect(await readUser()).toMatchObject({ proActive: false })
      expect(await record(userId, null)).toEqual({ proActive: false })
    })

    it('when the holder has signed in, refuses with purchase-in-use', async () => {
      server.authUsers.set(userId, 'apple')

      await expect(record(otherId, receipt)).rejects.toMatchObject({ code: 'purchase-in-use' })
      expect(await readUser()).toMatchObject({ proActive: true })
    })

    it('when it refreshes automatically, takes nothing from the holder', async () => {
      expect(await record(otherId, receipt, true)).toEqual({ proActive: false })
      expect(await readUser()).toMatchObject({ proActive: true })
    })

    it('when its restore races a refresh of the holder, leaves one entitlement', async () => {
      const { purchaseVerifier } = server.services
      const purchase = await purchaseVerifier.verify(receipt)
      jest.spyOn(purchaseVerifier, 'verify').mockImplementationOnce(async () => {
        await record(otherId, receipt)
        return purchase
      })

      expect(await record(userId, null)).toEqual({ proActive: false })
    })

    it("when its purchase replaced the holder's, ends the holder's access", async () => {
      const { purchaseVerifier } = server.services
      const purchase = await purchaseVerifier.verify(receipt)
      const upgrade = { ...purchase, purchaseId: 'upgrade', replacedPurchaseId: 'purchase-1' }
      jest.spyOn(purchaseVerifier, 'verify').mockResolvedValue(upgrade)

      expect(await record(otherId, receipt)).toEqual({ proActive: true })
      expect(await readUser()).toMatchObject({ proActive: false })
    })
  })
})

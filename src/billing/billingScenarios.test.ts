import { AppError } from '@domain/errors'
import { createTestAccount, createTestDevice, type TestDevice } from '@test/harness'
import { dismissFullAccessNotice, getFullAccessNoticeDate } from './operations/fullAccessNotice'
import { getAccess } from './operations/getAccess'
import { purchasePlan } from './operations/purchasePlan'
import { refreshEntitlement } from './operations/refreshEntitlement'
import { restorePurchase } from './operations/restorePurchase'

let device: TestDevice

const readTier = async (reader = device) => (await reader.read(getAccess)).tier

/** A new guest on the same store account. */
async function reinstall() {
  const newDevice = await createTestDevice(device.server, await device.server.createAccount())
  newDevice.services.billing.restore = device.services.billing.restore
  return newDevice
}

beforeEach(async () => {
  device = await createTestAccount({ localTime: '2027-03-01 12:00', timeZone: 'UTC', bookIds: [] })
  device.setLocalTime('2027-04-01 12:00')
})

describe('purchasing', () => {
  it('when the user cancels, stays free', async () => {
    device.services.billing.setMode('cancel')

    expect(await purchasePlan(device.session, 'yearly')).toBe('cancelled')
    expect(await readTier()).toBe('free')
  })

  it('when the device is offline, charges nothing', async () => {
    device.services.connectivity.setConnected(false)

    await expect(purchasePlan(device.session, 'yearly')).rejects.toMatchObject({ code: 'offline' })
    expect(await device.services.billing.status()).toBeNull()
  })

  it('when the server fails after the payment, grants access at the next refresh', async () => {
    jest.spyOn(device.services.backend, 'call').mockRejectedValueOnce(new AppError('timeout'))
    expect(await purchasePlan(device.session, 'yearly')).toBe('unconfirmed')

    await refreshEntitlement(device.session)

    expect(await readTier()).toBe('plus')
  })

  it('when a pending purchase is approved while the app is closed, grants access', async () => {
    device.services.billing.setMode('pending')
    expect(await purchasePlan(device.session, 'yearly')).toBe('pending')
    await refreshEntitlement(device.session)
    await device.services.billing.simulateStoreEvent('approve')

    await device.relaunch()
    await refreshEntitlement(device.session)

    expect(await readTier()).toBe('plus')
  })
})

describe('restoring', () => {
  it('when the store account has no purchase, reports none', async () => {
    expect(await restorePurchase(device.session)).toBe(false)
  })

  it('when a guest bought the yearly plan and reinstalls, returns access', async () => {
    await purchasePlan(device.session, 'yearly')
    const newDevice = await reinstall()

    expect(await restorePurchase(newDevice.session)).toBe(true)
    expect(await newDevice.read(getAccess)).toMatchObject({ tier: 'plus', plan: 'yearly' })
  })

  it('when a signed-in account holds the purchase, rejects with purchase-in-use', async () => {
    await purchasePlan(device.session, 'yearly')
    device.server.authUsers.set(device.userId, 'google')

    await expect(restorePurchase((await reinstall()).session)).rejects.toMatchObject({
      code: 'purchase-in-use',
    })
  })

  it('when a monthly plan was cancelled, is paid to its end and then free, offline too', async () => {
    await purchasePlan(device.session, 'monthly')
    device.setLocalTime('2027-04-10 12:00')
    await device.services.billing.simulateStoreEvent('cancel')
    device.setLocalTime('2027-04-20 12:00')
    await restorePurchase(device.session)
    device.services.connectivity.setConnected(false)

    device.setLocalTime('2027-05-01 11:59')
    expect(await readTier()).toBe('plus')
    device.setLocalTime('2027-05-01 12:01')
    expect(await readTier()).toBe('free')
  })
})

describe('refreshing', () => {
  it('when a purchase is refunded, ends access at the first refresh a day later', async () => {
    await purchasePlan(device.session, 'yearly')
    await refreshEntitlement(device.session)
    await device.services.billing.simulateStoreEvent('refund')

    device.setLocalTime('2027-04-02 11:59')
    await refreshEntitlement(device.session)
    expect(await readTier()).toBe('plus')
    device.setLocalTime('2027-04-02 12:01')
    await refreshEntitlement(device.session)
    expect(await readTier()).toBe('free')
  })

  it('when the account never paid, calls no server', async () => {
    const call = jest.spyOn(device.services.backend, 'call')

    await refreshEntitlement(device.session)

    expect(call).not.toHaveBeenCalled()
  })
})

describe('the notice before full access ends', () => {
  it.each([
    ['2027-03-13 11:00', null],
    ['2027-03-13 13:00', '2027-03-16'],
    ['2027-03-16 13:00', null],
  ])('when it is %s, returns %s', async (localTime, expectedDate) => {
    device.setLocalTime(localTime)

    expect(await device.read(getFullAccessNoticeDate)).toBe(expectedDate)
  })

  it('when it was dismissed, stays hidden', async () => {
    device.setLocalTime('2027-03-15 12:00')

    await dismissFullAccessNotice(device.session)

    expect(await device.read(getFullAccessNoticeDate)).toBeNull()
  })

  it('when the user has subscribed, stays hidden', async () => {
    device.setLocalTime('2027-03-15 12:00')

    await purchasePlan(device.session, 'monthly')

    expect(await device.read(getFullAccessNoticeDate)).toBeNull()
  })
})

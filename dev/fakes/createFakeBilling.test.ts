import { createAdjustableClock } from './createAdjustableClock'
import { createFakeBilling } from './createFakeBilling'
import { createFakePurchaseVerifier } from './createFakePurchaseVerifier'
import { createMemoryKeyValueStorage } from './createMemoryKeyValueStorage'
import { createPurchaseLedger } from './createPurchaseLedger'

async function buyMonthlyPlan() {
  const clock = createAdjustableClock('2027-04-01T12:00:00Z')
  const ledger = createPurchaseLedger()
  const storeAccount = createMemoryKeyValueStorage()
  const createDevice = (userId: string, account = createMemoryKeyValueStorage()) =>
    createFakeBilling({ clock, ledger, getUserId: async () => userId, storeAccount: account })
  const billing = createDevice('buyer', storeAccount)
  await billing.purchase('monthly')
  const receipt = (await billing.status())!
  const verifier = createFakePurchaseVerifier({ clock, ledger })
  return { billing, clock, createDevice, receipt, storeAccount, verifier }
}

it('when the buyer restores on another device, returns the receipt', async () => {
  const { createDevice, receipt } = await buyMonthlyPlan()

  expect(await createDevice('buyer').restore()).toEqual(receipt)
})

it('when a new guest restores with the same store account, returns the receipt', async () => {
  const { createDevice, receipt, storeAccount } = await buyMonthlyPlan()

  expect(await createDevice('guest', storeAccount).restore()).toEqual(receipt)
})

it('when another user restores with another store account, returns null', async () => {
  const { createDevice } = await buyMonthlyPlan()

  expect(await createDevice('other').restore()).toBeNull()
})

it('when a period ends with renewal on, verifies until the end of the next', async () => {
  const { clock, receipt, verifier } = await buyMonthlyPlan()
  clock.setTime('2027-05-02T00:00:00Z')

  expect(await verifier.verify(receipt)).toMatchObject({
    isActive: true,
    expiresAt: '2027-06-01T12:00:00.000Z',
  })
})

it('when a subscription is cancelled, verifies as inactive from the end of its period', async () => {
  const { billing, clock, receipt, verifier } = await buyMonthlyPlan()
  await billing.simulateStoreEvent('cancel')
  clock.setTime('2027-05-01T12:00:00Z')

  expect(await verifier.verify(receipt)).toMatchObject({ isActive: false, willRenew: false })
})

it('when a receipt was not issued by the fake, rejects it', async () => {
  const { verifier } = await buyMonthlyPlan()

  await expect(verifier.verify({ store: 'appStore', token: 'other' })).rejects.toMatchObject({
    code: 'purchase-invalid',
  })
})

import type { StoreBillingModule } from '../../../modules/store-billing'
import { createStoreBilling } from './createStoreBilling'

jest.mock('expo', () => ({}))

const PRICING = { displayPrice: '39,99 €', price: 39.99, currencyCode: 'EUR' }

function createBilling(overrides: Partial<StoreBillingModule> = {}) {
  return createStoreBilling({
    store: 'playStore',
    getProducts: async () => [{ productId: 'heartwood.yearly', ...PRICING }],
    purchase: async (productId) => ({ status: 'purchased', token: `token-${productId}` }),
    getCurrentToken: async () => null,
    syncPurchases: async () => undefined,
    ...overrides,
  })
}

it("when the store sells one plan, offers it at the store's price", async () => {
  expect(await createBilling().getOffers()).toEqual([{ plan: 'yearly', ...PRICING }])
})

it('when a purchase completes, returns its receipt', async () => {
  expect(await createBilling().purchase('monthly')).toEqual({
    status: 'purchased',
    receipt: { store: 'playStore', token: 'token-heartwood.monthly' },
  })
})

it.each(['pending', 'cancelled'] as const)('when a purchase is %s, says so', async (status) => {
  const billing = createBilling({ purchase: async () => ({ status }) })

  expect(await billing.purchase('yearly')).toEqual({ status })
})

it('when the store fails, rejects with purchase-failed', async () => {
  const billing = createBilling({ purchase: () => Promise.reject(new Error('responseCode 2')) })

  await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'purchase-failed' })
})

it('when a purchase finished while the app was closed, returns it without a prompt', async () => {
  const syncPurchases = jest.fn()
  const billing = createBilling({ getCurrentToken: async () => 'token', syncPurchases })

  expect(await billing.status()).toEqual({ store: 'playStore', token: 'token' })
  expect(syncPurchases).not.toHaveBeenCalled()
})

it('when restoring, reads the purchases after synchronizing them', async () => {
  let token: string | null = null
  const billing = createBilling({
    getCurrentToken: async () => token,
    syncPurchases: async () => void (token = 'restored'),
  })

  expect(await billing.restore()).toEqual({ store: 'playStore', token: 'restored' })
})

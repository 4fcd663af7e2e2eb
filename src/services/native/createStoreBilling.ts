import { findBillingPlan, PRODUCT_IDS, type Receipt } from '@domain/api'
import { AppError } from '@domain/errors'
import { loadStoreBillingModule, type StoreBillingModule } from '../../../modules/store-billing'
import type { Billing } from '../Billing'

async function runStoreRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request
  } catch (error) {
    throw new AppError('purchase-failed', `The store request failed: ${String(error)}`)
  }
}

export function createStoreBilling(
  storeModule: StoreBillingModule = loadStoreBillingModule(),
): Billing {
  const productIds = Object.values(PRODUCT_IDS)

  async function getCurrentReceipt(): Promise<Receipt | null> {
    const token = await runStoreRequest(storeModule.getCurrentToken(productIds))
    return token ? { store: storeModule.store, token } : null
  }

  return {
    async getOffers() {
      const products = await runStoreRequest(storeModule.getProducts(productIds))
      return products.flatMap(({ productId, ...pricing }) => {
        const plan = findBillingPlan(productId)
        return plan ? { plan, ...pricing } : []
      })
    },

    async purchase(plan) {
      const result = await runStoreRequest(storeModule.purchase(PRODUCT_IDS[plan]))
      if (result.status !== 'purchased') return result
      return { status: 'purchased', receipt: { store: storeModule.store, token: result.token } }
    },

    async restore() {
      await runStoreRequest(storeModule.syncPurchases())
      return getCurrentReceipt()
    },

    status: getCurrentReceipt,
  }
}

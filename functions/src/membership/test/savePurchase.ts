import type { FakePurchase } from '@dev/fakes/createPurchaseLedger'
import type { TestServer } from '@test/harness'

/** Stores a monthly purchase in the simulated store, replacing one with the same id. */
export function savePurchase(server: TestServer, changes: Partial<FakePurchase> = {}) {
  return server.ledger.savePurchase({
    id: 'purchase-1',
    plan: 'monthly',
    purchasedAt: '2027-04-01T12:00:00.000Z',
    cancelledAt: null,
    expiredAt: null,
    isRefunded: false,
    ...changes,
  })
}

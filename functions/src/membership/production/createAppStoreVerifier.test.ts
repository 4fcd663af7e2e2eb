import { X509Certificate } from 'node:crypto'
import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library'
import { createCertificateChain, createSigningKey } from '../test/createCertificateChain'
import { startLoopbackServer } from '../test/startLoopbackServer'
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate'
import { createAppStoreVerifier } from './createAppStoreVerifier'

const NOW = new Date('2027-04-15T12:00:00Z')
const TRANSACTION = {
  bundleId: 'app.heartwood',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'heartwood.monthly',
  signedDate: Date.parse('2027-04-01T12:00:00Z'),
  expiresDate: Date.parse('2027-05-01T12:00:00Z'),
}
const RENEWAL = { environment: 'Production', autoRenewStatus: 1, signedDate: NOW.getTime() }
const INVALID = { code: 'purchase-invalid' }

/** The options describe what the App Store reports now. */
async function createFixture({
  status = Status.ACTIVE,
  transaction = {},
  renewal = {},
  httpStatus = 200,
  acceptsTestPurchases = false,
  leafOid = undefined as string | undefined,
} = {}) {
  const chain = await createCertificateChain({ leafOid })
  const lastTransaction = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: await chain.signPayload({ ...TRANSACTION, ...transaction }),
    signedRenewalInfo: await chain.signPayload({ ...RENEWAL, ...renewal }),
  }
  const appStore = await startLoopbackServer(() => ({
    status: httpStatus,
    json: { data: [{ lastTransactions: [lastTransaction] }] },
  }))

  class LoopbackClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path: string) {
      return fetch(appStore.url + path) as never
    }
  }

  const verifier = createAppStoreVerifier({
    acceptsTestPurchases,
    appAppleId: 1,
    bundleId: 'app.heartwood',
    clock: { now: () => NOW },
    createClient: (environment) =>
      new LoopbackClient(createSigningKey().privateKey, 'key', 'issuer', 'app', environment),
    rootCertificate: chain.rootCertificate,
  })
  const verifyToken = (token: string) => verifier.verify({ store: 'appStore', token })
  const verifyTransaction = async (changes = {}) =>
    verifyToken(await chain.signPayload({ ...TRANSACTION, ...changes }))
  return { appStore, chain, verifyToken, verifyTransaction }
}

it('when the subscription is active, returns its plan and expiry', async () => {
  const { appStore, verifyTransaction } = await createFixture()

  expect(await verifyTransaction()).toEqual({
    purchaseId: '1000',
    replacedPurchaseId: null,
    plan: 'monthly',
    isActive: true,
    expiresAt: '2027-05-01T12:00:00.000Z',
    willRenew: true,
  })
  expect(appStore.requests).toMatchObject([{ path: '/inApps/v1/subscriptions/1000' }])
})

it('when an old transaction has renewed, returns the current period', async () => {
  const { verifyTransaction } = await createFixture()

  const purchase = await verifyTransaction({ expiresDate: Date.parse('2027-02-01') })

  expect(purchase).toMatchObject({ isActive: true, expiresAt: '2027-05-01T12:00:00.000Z' })
})

it('when the subscription is in its grace period, is active until that ends', async () => {
  const { verifyTransaction } = await createFixture({
    status: Status.BILLING_GRACE_PERIOD,
    transaction: { expiresDate: Date.parse('2027-04-14') },
    renewal: { gracePeriodExpiresDate: Date.parse('2027-04-30') },
  })

  expect(await verifyTransaction()).toMatchObject({
    isActive: true,
    expiresAt: '2027-04-30T00:00:00.000Z',
  })
})

it('when the subscription is cancelled, is active and does not renew', async () => {
  const { verifyTransaction } = await createFixture({ renewal: { autoRenewStatus: 0 } })

  expect(await verifyTransaction()).toMatchObject({ isActive: true, willRenew: false })
})

it.each([
  ['expired', { status: Status.EXPIRED }],
  ['in billing retry', { status: Status.BILLING_RETRY }],
  ['revoked', { status: Status.REVOKED }],
  ['refunded', { transaction: { revocationDate: Date.parse('2027-04-10') } }],
  ['past expiresDate', { transaction: { expiresDate: Date.parse('2027-04-10') } }],
])('when the store reports a valid transaction as %s, is inactive', async (_, storeState) => {
  const { verifyTransaction } = await createFixture(storeState)

  expect(await verifyTransaction()).toMatchObject({ isActive: false })
})

it.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['the sandbox', { environment: 'Sandbox' }],
  ['Xcode', { environment: 'Xcode' }],
  ['a date outside its certificate', { signedDate: Date.parse('2029-01-01') }],
])('when the transaction is from %s, rejects it without a request', async (_, changes) => {
  const { appStore, verifyTransaction } = await createFixture()

  await expect(verifyTransaction(changes)).rejects.toMatchObject(INVALID)
  expect(appStore.requests).toEqual([])
})

it('when test purchases are accepted, verifies a sandbox transaction', async () => {
  const sandbox = { environment: 'Sandbox' }
  const { verifyTransaction } = await createFixture({
    acceptsTestPurchases: true,
    transaction: sandbox,
    renewal: sandbox,
  })

  expect(await verifyTransaction(sandbox)).toMatchObject({ isActive: true })
})

it('when the payload was changed after signing, rejects it', async () => {
  const { chain, verifyToken } = await createFixture()
  const [header, , signature] = (await chain.signPayload(TRANSACTION)).split('.')
  const payload = Buffer.from(JSON.stringify({ ...TRANSACTION, productId: 'heartwood.yearly' }))

  const token = [header, payload.toString('base64url'), signature].join('.')

  await expect(verifyToken(token)).rejects.toMatchObject(INVALID)
})

it('when the chain ends in a root that is not pinned, rejects it', async () => {
  const { verifyToken } = await createFixture()
  const token = await (await createCertificateChain()).signPayload(TRANSACTION)

  await expect(verifyToken(token)).rejects.toMatchObject(INVALID)
})

it.each([
  ['the leaf lacks the App Store extension', { leafOid: '1.2.3.4' }],
  ['the product is not a plan', { transaction: { productId: 'other.product' } }],
  ['the store does not know the transaction', { httpStatus: 404 }],
])('when %s, rejects the transaction', async (_, options) => {
  const { verifyTransaction } = await createFixture(options)

  await expect(verifyTransaction()).rejects.toMatchObject(INVALID)
})

it("when given the fake billing's receipt, rejects it", async () => {
  const { verifyToken } = await createFixture()

  await expect(verifyToken('fake-receipt-1')).rejects.toMatchObject(INVALID)
})

it('when the store is down, fails without calling the purchase invalid', async () => {
  const { verifyTransaction } = await createFixture({ httpStatus: 503 })

  await expect(verifyTransaction()).rejects.toMatchObject({ httpStatusCode: 503 })
})

it('when the pinned root is hashed, matches the fingerprint of Apple Root CA - G3', () => {
  expect(new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  )
})

import { startLoopbackServer } from '../test/startLoopbackServer'
import { createPlayStoreVerifier } from './createPlayStoreVerifier'

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.heartwood/purchases'
const TOKEN = 'abc.AO-J1_x'
const INVALID = { code: 'purchase-invalid' }

/** Play knows only `TOKEN`. The options describe what it reports for it. */
async function createFixture({
  state = 'ACTIVE',
  subscription = {},
  lineItem = {},
  httpStatus = 200,
} = {}) {
  const json = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [
      {
        productId: 'heartwood.yearly',
        expiryTime: '2028-04-01T12:00:00.123456789Z',
        autoRenewingPlan: { autoRenewEnabled: true },
        ...lineItem,
      },
    ],
    ...subscription,
  }
  const playStore = await startLoopbackServer(({ path }) =>
    path.includes(TOKEN) ? { status: httpStatus, json } : { status: 400 },
  )
  const verifier = createPlayStoreVerifier({
    acceptsTestPurchases: false,
    apiUrl: playStore.url,
    clock: { now: () => new Date('2027-04-15T12:00:00Z') },
    getAccessToken: async () => 'access-token',
    packageName: 'app.heartwood',
  })
  const verifyToken = (token = TOKEN) => verifier.verify({ store: 'playStore', token })
  return { playStore, verifyToken }
}

it('when the subscription is active, returns its plan and expiry', async () => {
  const { playStore, verifyToken } = await createFixture()

  expect(await verifyToken()).toEqual({
    purchaseId: TOKEN,
    replacedPurchaseId: null,
    plan: 'yearly',
    isActive: true,
    expiresAt: '2028-04-01T12:00:00.123Z',
    willRenew: true,
  })
  expect(playStore.requests).toMatchObject([
    {
      path: `${PURCHASES_PATH}/subscriptionsv2/tokens/${TOKEN}`,
      headers: { authorization: 'Bearer access-token' },
    },
  ])
})

it.each([
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['PENDING', false],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])('when the state is %s before expiryTime, returns isActive %s', async (state, isActive) => {
  const { verifyToken } = await createFixture({ state })

  expect(await verifyToken()).toMatchObject({ isActive })
})

it('when a cancelled subscription is past expiryTime, is inactive', async () => {
  const lineItem = { expiryTime: '2027-04-15T11:59:59Z', autoRenewingPlan: {} }
  const { verifyToken } = await createFixture({ state: 'CANCELED', lineItem })

  expect(await verifyToken()).toMatchObject({ isActive: false, willRenew: false })
})

describe('an unacknowledged purchase', () => {
  const subscription = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' }

  it('when it is paid, acknowledges it', async () => {
    const { playStore, verifyToken } = await createFixture({ subscription })

    await verifyToken()

    expect(playStore.requests[1]).toMatchObject({
      method: 'POST',
      path: `${PURCHASES_PATH}/subscriptions/heartwood.yearly/tokens/${TOKEN}:acknowledge`,
    })
  })

  it('when its payment is pending, does not acknowledge it', async () => {
    const { playStore, verifyToken } = await createFixture({ state: 'PENDING', subscription })

    await verifyToken()

    expect(playStore.requests).toHaveLength(1)
  })
})

it('when the purchase replaced another, returns that token', async () => {
  const { verifyToken } = await createFixture({ subscription: { linkedPurchaseToken: 'old' } })

  expect(await verifyToken()).toMatchObject({ replacedPurchaseId: 'old' })
})

it.each([
  ['a test purchase', { subscription: { testPurchase: {} } }],
  ['for another product', { lineItem: { productId: 'other.product' } }],
  ['long expired', { httpStatus: 410 }],
])('when the purchase is %s, rejects it', async (_, options) => {
  const { verifyToken } = await createFixture(options)

  await expect(verifyToken()).rejects.toMatchObject(INVALID)
})

it("when given the fake billing's receipt, rejects it", async () => {
  const { verifyToken } = await createFixture()

  await expect(verifyToken('fake-receipt-1')).rejects.toMatchObject(INVALID)
})

it.each(['..', `a/${TOKEN}`, 'a?b'])('when the token is %s, sends no request', async (token) => {
  const { playStore, verifyToken } = await createFixture()

  await expect(verifyToken(token)).rejects.toMatchObject(INVALID)
  expect(playStore.requests).toEqual([])
})

it.each([401, 503])('when Play responds %d, does not call the purchase invalid', async (status) => {
  const { verifyToken } = await createFixture({ httpStatus: status })

  await expect(verifyToken()).rejects.not.toMatchObject(INVALID)
})

import {
  createErrorReply,
  GUEST_ID,
  type LoopbackFirebase,
  startLoopbackFirebase,
} from './test/startLoopbackFirebase'

const OUTAGE = createErrorReply(503, { message: 'UNAVAILABLE' })
const CREDENTIAL = {
  provider: 'google',
  idToken: 'token',
  rawNonce: null,
  authorizationCode: null,
} as const

// After a failed request the Auth SDK leaves its timeout running, which would keep Jest open.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })

let firebase: LoopbackFirebase

beforeEach(async () => {
  firebase = await startLoopbackFirebase()
  await (await firebase.launchApp()).authentication.signInAsGuest()
})

afterEach(() => firebase.stop())

const countSignUps = () => firebase.requestedUrls.filter((url) => url.includes('signUp')).length

it('when the app launches offline, keeps the guest', async () => {
  firebase.setReply('drop')
  const { authentication } = await firebase.launchApp()

  expect(await authentication.getUserId()).toBe(GUEST_ID)
})

it('when Auth answers 503 at launch, reports an outage instead of a missing session', async () => {
  firebase.setReply(OUTAGE)
  const { authentication } = await firebase.launchApp()

  await expect(authentication.getUserId()).rejects.toMatchObject({ code: 'unavailable' })
})

it('when Auth answers 503 at two launches, restores the guest at the third', async () => {
  firebase.setReply(OUTAGE)
  await firebase.launchApp()
  await firebase.launchApp()
  firebase.setReply(null)
  const { authentication } = await firebase.launchApp()

  expect(await authentication.getUserId()).toBe(GUEST_ID)
})

it('when Auth recovers from a 503 at launch, serves the guest without a restart', async () => {
  firebase.setReply(OUTAGE)
  const { authentication, backend } = await firebase.launchApp()
  firebase.setReply(null)

  expect(await backend.call('morningLine', { dayId: 'day:2027-03-01' })).toBeNull()
  expect(await authentication.getUserId()).toBe(GUEST_ID)
})

it('when a guest signs in again after a 503 at launch, creates no second guest', async () => {
  firebase.setReply(OUTAGE)
  const { authentication } = await firebase.launchApp()
  firebase.setReply(null)
  await authentication.signInAsGuest()

  expect(countSignUps()).toBe(1)
})

it.each([
  ['USER_NOT_FOUND', 'account-deleted'],
  ['TOKEN_EXPIRED', 'unauthenticated'],
])('when Auth refuses the stored session with %s, rejects with %s', async (message, code) => {
  firebase.setReply(createErrorReply(400, { message }))
  const { authentication } = await firebase.launchApp()

  await expect(authentication.getUserId()).rejects.toMatchObject({ code })
})

it('when the user signs out, has no session at the next launch', async () => {
  await (await firebase.launchApp()).authentication.signOut()
  const { authentication } = await firebase.launchApp()

  expect(await authentication.getUserId()).toBeNull()
})

it.each([
  ['FEDERATED_USER_ID_ALREADY_LINKED', 'credential-in-use'],
  ['EMAIL_EXISTS', 'credential-in-use'],
  ['INVALID_IDP_RESPONSE', 'sign-in-failed'],
])('when linking fails with %s, rejects with %s and keeps the guest', async (message, code) => {
  const { authentication } = await firebase.launchApp()
  firebase.setReply(createErrorReply(400, { message }))

  await expect(authentication.link(CREDENTIAL)).rejects.toMatchObject({ code })
  expect(await authentication.getUserId()).toBe(GUEST_ID)
})

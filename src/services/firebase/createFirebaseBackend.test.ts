import { setLogLevel } from 'firebase/firestore/lite'
import type { Backend } from '../Backend'
import {
  createErrorReply,
  GUEST_ID,
  type LoopbackFirebase,
  startLoopbackFirebase,
} from './test/startLoopbackFirebase'

const REQUEST = { dayId: 'day:2027-03-01' }

let firebase: LoopbackFirebase
let backend: Backend

beforeEach(async () => {
  // Firestore logs a warning for each failed request.
  setLogLevel('silent')
  firebase = await startLoopbackFirebase()
  const app = await firebase.launchApp()
  await app.authentication.signInAsGuest()
  backend = app.backend
})

afterEach(() => firebase.stop())

it.each([
  [429, { status: 'RESOURCE_EXHAUSTED', details: { code: 'chat-limit' } }, 'chat-limit'],
  [400, { status: 'FAILED_PRECONDITION', details: { code: 'not-a-code' } }, 'unavailable'],
  [401, { status: 'UNAUTHENTICATED' }, 'unauthenticated'],
  [504, { status: 'DEADLINE_EXCEEDED' }, 'timeout'],
  [500, { status: 'INTERNAL' }, 'unavailable'],
])('when a callable answers %i with %j, rejects with %s', async (status, error, code) => {
  firebase.setReply(createErrorReply(status, error))

  await expect(backend.call('morningLine', REQUEST)).rejects.toMatchObject({ code })
})

it('when a callable gets no response, rejects with offline', async () => {
  firebase.setReply('drop')

  await expect(backend.call('morningLine', REQUEST)).rejects.toMatchObject({ code: 'offline' })
})

it('when a read gets no response, rejects with offline', async () => {
  firebase.setReply('drop')

  await expect(backend.getRevision(GUEST_ID)).rejects.toMatchObject({ code: 'offline' })
})

it.each([
  [403, 'unauthenticated'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('when Firestore answers %i, rejects with %s', async (status, code) => {
  firebase.setReply(createErrorReply(status, {}))

  await expect(backend.listRecords(GUEST_ID, null, 10)).rejects.toMatchObject({ code })
})

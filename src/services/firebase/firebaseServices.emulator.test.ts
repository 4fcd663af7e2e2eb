import { randomUUID } from 'node:crypto'
import { deleteApp, getApps } from 'firebase/app'
import { setLogLevel } from 'firebase/firestore/lite'
import { connectEmulators } from '@dev/app/connectEmulators'
import { createFakeIdentityProvider } from '@dev/fakes/createFakeIdentityProvider'
import { createMemoryKeyValueStorage } from '@dev/fakes/createMemoryKeyValueStorage'
import { createStoragePersistence } from '@dev/fakes/createStoragePersistence'
import { LOOPBACK_HOST } from '@dev/ports'
import { ACCOUNT_RECORD_IDS } from '@domain/records'
import { createFirebaseAuthentication } from './createFirebaseAuthentication'
import { createFirebaseBackend } from './createFirebaseBackend'

afterEach(() => Promise.all(getApps().map(deleteApp)))

async function createGuest() {
  const connection = connectEmulators({
    host: LOOPBACK_HOST,
    storage: createMemoryKeyValueStorage(),
    createPersistence: createStoragePersistence,
  })
  const authentication = createFirebaseAuthentication(connection)
  const backend = createFirebaseBackend(connection)
  const userId = await authentication.signInAsGuest()
  await backend.call('createAccount', {
    age: 30,
    goals: ['habits'],
    aiConsent: false,
    timeZone: 'UTC',
  })
  return { authentication, backend, userId }
}

async function requestUnusedCredential(provider: 'apple' | 'google') {
  const identityProvider = createFakeIdentityProvider()
  identityProvider.setTestLogin(randomUUID())
  return (await identityProvider.requestCredential(provider))!
}

it('when a page ends inside a revision, continues after its last id', async () => {
  const { backend, userId } = await createGuest()
  const firstPage = await backend.listRecords(userId, null, 2)
  const cursor = { revision: firstPage[1].revision, id: firstPage[1].record.id }
  const secondPage = await backend.listRecords(userId, cursor, 10)

  const ids = [...firstPage, ...secondPage].map(({ record }) => record.id)
  expect(ids).toEqual([...ACCOUNT_RECORD_IDS].sort())
})

it('when more ids are requested than one query allows, returns every stored record', async () => {
  const { backend, userId } = await createGuest()
  const missingIds = Array.from({ length: 40 }, (_, index) => `note:${index}`)

  const records = await backend.getRecords(userId, ['user', ...missingIds, 'streak'])

  expect(records.map(({ id }) => id)).toEqual(['user', 'streak'])
})

it('when the server refuses a call, rejects with its code', async () => {
  const { backend } = await createGuest()

  await expect(backend.call('sealDay', { dayId: '/' })).rejects.toMatchObject({
    code: 'invalid-input',
  })
})

it('when another user’s account is read, rejects with unauthenticated', async () => {
  // Firestore logs a warning for each failed request.
  setLogLevel('silent')
  const { backend } = await createGuest()

  await expect(backend.getRevision('other')).rejects.toMatchObject({ code: 'unauthenticated' })
})

describe.each(['apple', 'google'] as const)('with %s', (provider) => {
  it('when a guest links a credential, signs in with it later as the same uid', async () => {
    const { authentication, userId } = await createGuest()
    const credential = await requestUnusedCredential(provider)
    await authentication.link(credential)
    await authentication.signOut()

    expect(await authentication.signIn(credential)).toBe(userId)
  })

  it('when another account holds the credential, rejects the link', async () => {
    const { authentication } = await createGuest()
    const credential = await requestUnusedCredential(provider)
    await authentication.link(credential)
    await authentication.signOut()
    await authentication.signInAsGuest()

    await expect(authentication.link(credential)).rejects.toMatchObject({
      code: 'credential-in-use',
    })
  })
})

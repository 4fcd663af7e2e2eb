import { createSessionStore, dispatch, readLocal, type SessionStore } from '@/session'
import { countOutboxEntries } from '@/sync'
import { AppError } from '@domain/errors'
import { getUser } from '@domain/records'
import { addTestBook, createTestServer, createTestServices, type TestServer } from '@test/harness'
import { clearDevice } from './operations/clearDevice'
import { deleteAccount } from './operations/deleteAccount'
import { findInterruptedSwitch } from './operations/findInterruptedSwitch'
import { getAccountContents } from './operations/getAccountContents'
import { linkIdentity } from './operations/linkIdentity'
import { reauthenticate } from './operations/reauthenticate'
import { signIn } from './operations/signIn'
import { signOut } from './operations/signOut'
import { switchAccount } from './operations/switchAccount'

let server: TestServer
const sessionStores: SessionStore[] = []

beforeEach(() => {
  server = createTestServer()
  server.clock.setTime(new Date('2027-03-01T14:00:00Z'))
})

afterEach(() => Promise.all(sessionStores.splice(0).map((store) => store.close())))

/** A device whose session is managed by a `SessionStore`, as in the app. */
function createDevice(userId: string | null = null) {
  const services = createTestServices(server, { userId })
  const store = createSessionStore(services)
  sessionStores.push(store)
  return {
    services,
    store,
    get session() {
      const state = store.state.getState()
      if (state.status !== 'ready') throw new Error(`The session status is ${state.status}`)
      return state.session
    },
  }
}

type Device = ReturnType<typeof createDevice>

async function createGuest() {
  const userId = await server.createAccount()
  await addTestBook(server, userId)
  const device = createDevice(userId)
  await device.store.start(userId)
  await device.session.sync.synchronize()
  await dispatch(device.session, ({ date }) => [
    { type: 'openChapter', payload: { chapterId: 'chapter:book:1', date, allowanceDate: date } },
  ])
  return Object.assign(device, { userId })
}

async function createLinkedDevice(provider: 'apple' | 'google') {
  const device = await createGuest()
  await linkIdentity(device.session, provider)
  return device
}

function writeNotes(device: Device, noteCount: number) {
  const target = { type: 'task', id: 'task:book:1:2' } as const
  return dispatch(device.session, ({ date }) =>
    Array.from({ length: noteCount }, (_, index) => ({
      type: 'saveNote',
      payload: { target, text: `Note ${index} ${device.services.createId()}`, date },
    })),
  )
}

async function queueNotes(device: Device, noteCount: number) {
  await device.session.sync.waitUntilIdle()
  device.services.connectivity.setConnected(false)
  await writeNotes(device, noteCount)
}

async function relaunch(device: Device) {
  await device.store.close()
  await device.store.restore()
}

const countLocalNotes = async (device: Device) =>
  (await readLocal(device.session, getAccountContents)).noteCount
const readUser = (device: Device) => readLocal(device.session, ({ records }) => getUser(records))
const getAccountProblem = (device: Device) => device.session.sync.status.getState().accountProblem
const getStatus = (device: Device) => device.store.state.getState().status

describe('launching', () => {
  it('when restoring the auth state is slow, opens the same account without a sign-in', async () => {
    const guest = await createGuest()
    await writeNotes(guest, 2)
    await guest.session.sync.waitUntilIdle()
    jest.spyOn(guest.services.authentication, 'getUserId').mockReturnValue(new Promise(() => {}))

    await relaunch(guest)

    expect(guest.session.userId).toBe(guest.userId)
    expect(await countLocalNotes(guest)).toBe(2)
    expect(server.authUsers.size).toBe(1)
  })

  it('when a guest with 2 queued notes launches offline, syncs both later', async () => {
    const guest = await createGuest()
    await queueNotes(guest, 2)

    await relaunch(guest)
    guest.services.connectivity.setConnected(true)
    await guest.session.sync.synchronize()

    expect(server.listRecords(guest.userId, 'note')).toHaveLength(2)
  })

  it('when Auth answers 503 at two launches, keeps the guest and syncs both notes later', async () => {
    const guest = await createGuest()
    await queueNotes(guest, 2)
    const getUserId = jest.spyOn(guest.services.authentication, 'getUserId')
    getUserId.mockRejectedValue(new AppError('unavailable'))
    guest.services.connectivity.setConnected(true)

    await relaunch(guest)
    await relaunch(guest)
    getUserId.mockRestore()
    await guest.session.sync.synchronize()

    expect(server.listRecords(guest.userId, 'note')).toHaveLength(2)
  })
})

describe('linking', () => {
  it('when a guest with 6 notes, 1 queued, links Google, keeps uid, notes and access', async () => {
    const guest = await createGuest()
    const { fullAccessUntil } = await readUser(guest)
    await writeNotes(guest, 5)
    await queueNotes(guest, 1)
    guest.session.sync.stop()
    guest.services.connectivity.setConnected(true)

    expect(await linkIdentity(guest.session, 'google')).toBe('linked')

    expect(server.listRecords(guest.userId, 'note')).toHaveLength(6)
    expect(await readUser(guest)).toMatchObject({ authProvider: 'google', fullAccessUntil })
  })

  it('when the provider refuses, stays a guest', async () => {
    const guest = await createGuest()
    guest.services.identityProvider.setMode('failure')

    await expect(linkIdentity(guest.session, 'apple')).rejects.toMatchObject({
      code: 'sign-in-failed',
    })
    expect(await readUser(guest)).toMatchObject({ authProvider: 'anonymous' })
  })

  it('when an earlier attempt linked but was not recorded, reports the link', async () => {
    const guest = await createGuest()
    const credential = await guest.services.identityProvider.requestCredential('apple')
    await guest.services.authentication.link(credential!)

    expect(await linkIdentity(guest.session, 'apple')).toBe('linked')
  })
})

describe('an Apple credential that another account holds', () => {
  let ownerId: string
  let guest: Awaited<ReturnType<typeof createGuest>>
  let outcome: string

  beforeEach(async () => {
    ownerId = (await createLinkedDevice('apple')).userId
    guest = await createGuest()
    await writeNotes(guest, 1)
    outcome = await linkIdentity(guest.session, 'apple')
  })

  it('when linking, reports the conflict', () => {
    expect(outcome).toBe('credentialInUse')
  })

  it('when the user accepts the switch, signs in with a fresh credential', async () => {
    const signInSpy = jest.spyOn(guest.services.authentication, 'signIn')

    await switchAccount(guest.session, guest.store, 'apple')

    expect(signInSpy).toHaveBeenCalledWith(expect.objectContaining({ rawNonce: 'nonce-2' }))
    expect(guest.session.userId).toBe(ownerId)
  })

  it('when the user cancels the second sign-in, leaves the guest intact', async () => {
    guest.services.identityProvider.setMode('cancel')

    await switchAccount(guest.session, guest.store, 'apple')

    expect(await guest.services.authentication.getUserId()).toBe(guest.userId)
    expect(await countLocalNotes(guest)).toBe(1)
  })

  it('when the switch fails after sign-in, reports an account problem', async () => {
    jest.spyOn(guest.store, 'start').mockRejectedValue(new AppError('offline'))

    await switchAccount(guest.session, guest.store, 'apple').catch(() => undefined)
    await guest.session.sync.waitUntilIdle()

    expect(getAccountProblem(guest)).toBe('unauthenticated')
  })

  it('when the switch fails after sign-in, can resume it after a relaunch', async () => {
    jest.spyOn(guest.store, 'start').mockRejectedValueOnce(new AppError('offline'))
    await switchAccount(guest.session, guest.store, 'apple').catch(() => undefined)
    await relaunch(guest)

    await guest.store.start((await findInterruptedSwitch(guest.session))!)

    expect(guest.session.userId).toBe(ownerId)
  })

  it("when the switch fails after sign-in, deletion leaves the owner's account", async () => {
    jest.spyOn(guest.store, 'start').mockRejectedValue(new AppError('offline'))
    await switchAccount(guest.session, guest.store, 'apple').catch(() => undefined)

    await expect(deleteAccount(guest.session, guest.store)).rejects.toMatchObject({
      code: 'unauthenticated',
    })
    expect(server.authUsers.has(ownerId)).toBe(true)
  })
})

describe('signing in and out', () => {
  it('when the identity has no account, leaves no auth user and no session', async () => {
    const device = createDevice()

    expect(await signIn(device.services, device.store, 'google')).toBe('noAccount')
    expect(server.authUsers.size).toBe(0)
    expect(await device.services.authentication.getUserId()).toBeNull()
  })

  it('when a queued note cannot be sent, refuses to sign out', async () => {
    const device = await createLinkedDevice('google')
    await queueNotes(device, 1)

    await expect(signOut(device.session, device.store)).rejects.toMatchObject({ code: 'offline' })
    expect(await countLocalNotes(device)).toBe(1)
  })

  it('when a queued note can be sent, sends it before signing out', async () => {
    const device = await createLinkedDevice('google')
    device.session.sync.stop()
    await writeNotes(device, 1)

    await signOut(device.session, device.store)

    expect(server.listRecords(device.userId, 'note')).toHaveLength(1)
    expect(getStatus(device)).toBe('signedOut')
  })
})

describe('a lost auth session', () => {
  let device: Awaited<ReturnType<typeof createGuest>>

  beforeEach(async () => {
    device = await createLinkedDevice('google')
    await device.services.authentication.signOut()
    await writeNotes(device, 1)
  })

  it('when the same identity signs in, syncs the queued note', async () => {
    await reauthenticate(device.session, 'google')

    expect(server.listRecords(device.userId, 'note')).toHaveLength(1)
    expect(getAccountProblem(device)).toBeNull()
  })

  it("when another account's identity signs in, keeps the note queued", async () => {
    await createLinkedDevice('apple')

    expect(await reauthenticate(device.session, 'apple')).toBe('otherAccount')
    expect(await device.session.database.read(countOutboxEntries)).toBe(1)
  })
})

describe('deleting', () => {
  it('when the account uses Apple, sends a fresh code for revocation', async () => {
    const device = await createLinkedDevice('apple')

    await deleteAccount(device.session, device.store)

    expect(server.revokedAppleCodes).toEqual(['code-2'])
    expect(getStatus(device)).toBe('signedOut')
  })

  it("when the device is offline, keeps the device's data", async () => {
    const guest = await createGuest()
    await queueNotes(guest, 1)

    await expect(deleteAccount(guest.session, guest.store)).rejects.toMatchObject({
      code: 'offline',
    })
    expect(await countLocalNotes(guest)).toBe(1)
  })

  it('when the deletion was interrupted, clearing the device finishes it', async () => {
    const guest = await createGuest()
    jest.spyOn(server.store, 'deleteDescendants').mockRejectedValueOnce(new AppError('timeout'))
    await deleteAccount(guest.session, guest.store).catch(() => undefined)
    await guest.session.sync.synchronize().catch(() => undefined)

    await clearDevice(guest.session, guest.store)

    expect(server.store.listDocuments('')).toEqual([])
  })
})

/** Deletes the account while `generatePlan` waits for the model. */
async function deleteDuringPlanGeneration(device: Device) {
  const { backend } = device.services
  const { userId } = device.session
  const request = { useFallback: false, timeZone: 'UTC' }
  const { questionnaireId } = await backend.call('generateQuestionnaire', {
    ...request,
    bookId: 'the-war-of-art',
  })
  const { questions } = await server.readRecords(userId).get('questionnaire', questionnaireId)
  const answers = questions.map(({ id, kind, options: [option = 'Evenings'] }) => ({
    questionId: id,
    value: kind === 'multi' ? [option] : option,
  }))
  const { contentGenerator } = server.services
  const { generate } = contentGenerator
  jest.spyOn(contentGenerator, 'generate').mockImplementationOnce(async (generationRequest) => {
    await deleteAccount(device.session, device.store)
    return generate(generationRequest)
  })
  await backend
    .call('generatePlan', { ...request, questionnaireId, answers })
    .catch(() => undefined)
}

describe('device A deletes the account during generatePlan, and device B sends a note', () => {
  let deviceB: Device

  beforeEach(async () => {
    const deviceA = await createLinkedDevice('google')
    deviceB = createDevice()
    await signIn(deviceB.services, deviceB.store, 'google')
    await deviceB.session.sync.synchronize()
    await deviceB.services.reminders.schedule(new Date('2027-03-02T01:00:00Z'), 'Reminder')
    await deviceB.services.widgetStorage.writeTimeline('{}')
    await deleteDuringPlanGeneration(deviceA)
    await writeNotes(deviceB, 1)
    await deviceB.session.sync.waitUntilIdle()
  })

  it('when both have finished, leaves no record on the server', () => {
    expect(server.store.listDocuments('')).toEqual([])
  })

  it('when B learns of it, keeps the note for export', async () => {
    expect(getAccountProblem(deviceB)).toBe('account-deleted')
    expect(await countLocalNotes(deviceB)).toBe(1)
  })

  it('when B is cleared, removes its session, reminders and widget', async () => {
    await clearDevice(deviceB.session, deviceB.store)

    expect(getStatus(deviceB)).toBe('signedOut')
    expect(deviceB.services.reminders.getScheduledReminders()).toEqual([])
    expect(deviceB.services.widgetStorage.getTimelineJson()).toBeNull()
  })
})

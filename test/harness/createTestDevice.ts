import {
  ACTIVE_USER_ID_KEY,
  closeSession,
  dispatch,
  type LocalReader,
  openSession,
  readLocal,
  type Session,
} from '@/session'
import type { AdjustableClock } from '@dev/fakes/createAdjustableClock'
import type { CallableRequest } from '@domain/api'
import { getZonedTimestamp } from '@domain/calendar'
import type { Action } from '@domain/commands'
import { addTestBook } from './addTestBook'
import { createTestServer, type TestServer } from './createTestServer'
import { createTestServices } from './createTestServices'

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>

const openSessions = new Set<Session>()

afterEach(async () => {
  for (const session of openSessions) await closeSession(session)
  openSessions.clear()
})

/** A device that holds the account. It syncs only when a test calls `sync`. */
export async function createTestDevice(
  server: TestServer,
  userId: string,
  { clock }: { clock?: AdjustableClock } = {},
) {
  const services = createTestServices(server, { userId, clock })
  await services.keyValueStorage.setItem(ACTIVE_USER_ID_KEY, userId)

  async function open() {
    const session = await openSession(services, userId)
    openSessions.add(session)
    return session
  }

  const device = {
    server,
    services,
    userId,
    session: await open(),

    run: (...actions: Action[]) => dispatch(device.session, () => actions),

    read: <Result>(read: (reader: LocalReader) => Promise<Result>): Promise<Result> =>
      readLocal(device.session, read),

    /** Pushes, pulls, and fetches pending mentor content. */
    async sync() {
      await device.session.sync.synchronize()
      await device.session.sync.requestMentorContent()
    },

    /** Ends the process and launches again on the same storage. */
    async relaunch() {
      openSessions.delete(device.session)
      await closeSession(device.session)
      device.session = await open()
    },

    /** Sets the device's clock to a local time (`YYYY-MM-DD HH:mm`), in another zone if given. */
    setLocalTime(localTime: string, timeZone = services.clock.getTimeZone()) {
      services.clock.setTimeZone(timeZone)
      services.clock.setTime(
        getZonedTimestamp(localTime.slice(0, 10), localTime.slice(11), timeZone),
      )
    },
  }
  await device.session.sync.synchronize()
  return device
}

interface TestAccountOptions {
  /** `YYYY-MM-DD HH:mm` in `timeZone`. */
  localTime?: string
  timeZone?: string
  profile?: Partial<CallableRequest<'createAccount'>>
  /** The books from `addTestBook`, with no chapter opened. */
  bookIds?: string[]
  chapterCount?: number
  server?: TestServer
}

/** Creates a server, an account with one book, and a device that holds it. */
export async function createTestAccount({
  localTime = '2027-03-01 09:00',
  timeZone = 'America/New_York',
  profile,
  bookIds = ['book'],
  chapterCount,
  server = createTestServer(),
}: TestAccountOptions = {}) {
  server.clock.setTimeZone(timeZone)
  server.clock.setTime(getZonedTimestamp(localTime.slice(0, 10), localTime.slice(11), timeZone))
  const userId = await server.createAccount(profile)
  for (const bookId of bookIds) await addTestBook(server, userId, { bookId, chapterCount })
  return createTestDevice(server, userId)
}

import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Services } from '@/services'
import { closeSession, getDatabaseName, openSession } from './openSession'
import type { Session } from './Session'
import { userQuery } from './userQuery'

/** The device remembers its account itself, so that launching never waits for Firebase Auth. */
export const ACTIVE_USER_ID_KEY = 'activeUserId'

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  /** The database could not be opened. Nothing was deleted. */
  | { status: 'failed' }
  | { status: 'ready'; session: Session; isNewAccount: boolean }

export interface SessionStore {
  state: StoreApi<SessionState>
  /** Opens the account that this device last used, if there is one. */
  restore(): Promise<void>
  /** Opens the signed-in user's account. Once that works, it clears any other from the device. */
  start(userId: string, options?: { isNewAccount: boolean }): Promise<void>
  /** Signs out, and removes the account's database, reminders and widget from the device. */
  end(): Promise<void>
  /** Stops syncing and closes the database, which keeps its data. */
  close(): Promise<void>
}

export function createSessionStore(services: Services): SessionStore {
  const state = createStore<SessionState>(() => ({ status: 'loading' }))

  function findSession(): Session | null {
    const currentState = state.getState()
    return currentState.status === 'ready' ? currentState.session : null
  }

  async function activate(session: Session, isNewAccount: boolean): Promise<void> {
    await session.queryClient.fetchQuery(userQuery(session))
    state.setState({ status: 'ready', session, isNewAccount }, true)
    session.sync.start()
  }

  async function clearDevice(session: Session): Promise<void> {
    state.setState({ status: 'loading' }, true)
    await closeSession(session)
    await services.sqlStorage.delete(getDatabaseName(session.userId))
    await services.reminders.cancel()
    await services.widgetStorage.writeTimeline(null)
    await services.widgetStorage.removeTaps(await services.widgetStorage.readTaps())
  }

  async function restore(): Promise<void> {
    if (findSession()) return
    try {
      const userId = await services.keyValueStorage.getItem(ACTIVE_USER_ID_KEY)
      if (userId === null) state.setState({ status: 'signedOut' }, true)
      else await activate(await openSession(services, userId), false)
    } catch (error) {
      services.crashReporter.reportError(error)
      state.setState({ status: 'failed' }, true)
    }
  }

  async function start(userId: string, isNewAccount: boolean): Promise<void> {
    const previousSession = findSession()
    if (previousSession?.userId === userId) return previousSession.sync.requestSync()

    const session = await openSession(services, userId)
    await services.keyValueStorage.setItem(ACTIVE_USER_ID_KEY, userId)
    try {
      if (previousSession) await clearDevice(previousSession)
    } finally {
      await activate(session, isNewAccount)
    }
  }

  async function close(): Promise<void> {
    const session = findSession()
    state.setState({ status: 'loading' }, true)
    if (session) await closeSession(session)
  }

  async function end(): Promise<void> {
    const session = findSession()
    await services.authentication.signOut()
    await services.keyValueStorage.removeItem(ACTIVE_USER_ID_KEY)
    try {
      if (session) await clearDevice(session)
    } finally {
      state.setState({ status: 'signedOut' }, true)
    }
  }

  // Overlapping calls, such as from a double tap, would open one database twice.
  const mutex = new Mutex()

  return {
    state,
    restore: () => mutex.runExclusive(restore),
    start: (userId, options) =>
      mutex.runExclusive(() => start(userId, options?.isNewAccount ?? false)),
    close: () => mutex.runExclusive(close),
    end: () => mutex.runExclusive(end),
  }
}

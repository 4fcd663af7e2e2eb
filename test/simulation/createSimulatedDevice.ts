import type { Backend, SqlStorage } from '@/services'
import { closeSession, openSession } from '@/session'
import type { BatchSizes } from '@/sync'
import type { CallableName } from '@domain/api'
import { AppError } from '@domain/errors'
import type { Note } from '@domain/records'
import type { DocumentStore } from '@functions/store'
import { createTestServices, type TestServer } from '../harness'
import type { Fault, UserAction } from './history'

/** An account, and a fault-free connection to the server that holds it. */
export interface SimulatedAccount {
  server: TestServer
  /** Holds the account's documents. */
  store: DocumentStore
  userId: string
  backend: Backend
}

interface DeviceOptions {
  batchSizes: BatchSizes
  createId(): string
  /** Receives every call that the device sends, including those that are then dropped. */
  onCall(name: CallableName, request: unknown): void
  /** Runs while a response is in transit. */
  onConcurrentAction(action: UserAction, isOnOtherDevice: boolean): Promise<void>
}

class ProcessKilledError extends Error {}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>

/** The app's real session on real SQLite, with faults injected at its storage and its backend. */
export async function createSimulatedDevice(account: SimulatedAccount, options: DeviceOptions) {
  const { server, userId } = account
  const settings = { timeZone: server.clock.getTimeZone(), clockOffsetMs: 0 }
  let fault: Fault | null = null
  let requestCount = 0
  let statementCount = 0
  let isKilled = false

  function assertRunning() {
    if (isKilled) throw new ProcessKilledError()
  }

  async function sendRequest<Result>(request: () => Promise<Result>) {
    assertRunning()
    const requestFault = fault?.index === requestCount++ ? fault : null
    if (requestFault?.type === 'dropRequest') throw new AppError('offline')
    const response = await request()
    if (requestFault?.type === 'dropResponse') throw new AppError('timeout')
    if (requestFault?.type === 'killAtResponse') isKilled = true
    if (requestFault && 'action' in requestFault) {
      await options.onConcurrentAction(
        requestFault.action,
        requestFault.type === 'actOnOtherDevice',
      )
    }
    assertRunning()
    return response
  }

  const backend: Backend = {
    call(name, request) {
      options.onCall(name, request)
      return sendRequest(() => account.backend.call(name, request))
    },
    getRevision: (...parameters) => sendRequest(() => account.backend.getRevision(...parameters)),
    listRecords: (...parameters) => sendRequest(() => account.backend.listRecords(...parameters)),
    getRecords: (...parameters) => sendRequest(() => account.backend.getRecords(...parameters)),
  }

  const testServices = createTestServices(server, { userId })
  const sqlStorage: SqlStorage = {
    delete: testServices.sqlStorage.delete,
    async open(name) {
      const driver = await testServices.sqlStorage.open(name)
      return {
        // Closing discards an open transaction, as SQLite's recovery does after a kill.
        close: driver.close,
        async execute(sql, parameters) {
          if (fault?.type === 'killAtStatement' && fault.index === statementCount++) isKilled = true
          assertRunning()
          return driver.execute(sql, parameters)
        },
      }
    },
  }

  const clock = {
    now: () => new Date(server.clock.now().getTime() + settings.clockOffsetMs),
    getTimeZone: () => settings.timeZone,
    subscribe: server.clock.subscribe,
  }
  const services = { ...testServices, backend, clock, createId: options.createId, sqlStorage }
  const launch = () => openSession(services, userId, options.batchSizes)

  const device = {
    settings,
    session: await launch(),
    /** The note as it was when its editor opened, which a pull may since have replaced. */
    noteInEditor: null as Note | null,

    async sync() {
      await device.session.sync.synchronize()
      await device.session.sync.requestMentorContent()
    },

    /** Runs `work`, ignoring the errors that the app expects, and relaunches after a kill. */
    async runWithFault(nextFault: Fault | null, work: () => Promise<unknown>) {
      fault = nextFault
      requestCount = 0
      statementCount = 0
      try {
        await work()
      } catch (error) {
        if (!isKilled && !(error instanceof AppError)) throw error
      }
      fault = null
      if (!isKilled) return
      await closeSession(device.session)
      isKilled = false
      device.session = await launch()
    },
  }
  return device
}

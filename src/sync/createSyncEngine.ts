import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Database } from '@/data'
import type { Services } from '@/services'
import type { Moment } from '@domain/calendar'
import { AppError, type ErrorCode, hasErrorCode } from '@domain/errors'
import type { RecordType } from '@domain/records'
import { createMentorRequester } from './createMentorRequester'
import { createRetryLoop, type RetryLoop } from './createRetryLoop'
import { pullCurrentRecords } from './pullCurrentRecords'
import { pullRecords } from './pullRecords'
import { pushCommands } from './pushCommands'
import type { BatchSizes, SyncContext } from './SyncContext'

/** 25 of the largest notes stay under a callable's request size limit. */
const DEFAULT_BATCH_SIZES: BatchSizes = { commandsPerPush: 25, recordsPerPage: 300 }

export interface SyncStatus {
  isOnline: boolean
  /** Why the server does not accept this device. Local data stays, and commands keep queueing. */
  accountProblem: 'unauthenticated' | 'account-deleted' | null
  /** The fraction of a long history that has arrived, or null when none is on its way. */
  historyProgress: number | null
  /** The latest command that the server refused. Each refusal is a new object. */
  rejection: { code: ErrorCode } | null
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>
  /** Pushes the outbox and pulls what changed. Rejects when the server cannot be reached. */
  synchronize(): Promise<void>
  /** Asks for pending replies, seal questions and morning lines, and pulls them. */
  requestMentorContent(): Promise<void>
  pullCurrentRecords(): Promise<void>
  /** Does both in the background, with retries. It has no effect before `start`. */
  requestSync(): void
  waitUntilIdle(): Promise<void>
  start(): void
  stop(): void
}

interface SyncEngineOptions {
  userId: string
  database: Database
  services: Services
  batchSizes?: BatchSizes
  getMoment(): Moment
  onRecordsChanged(types: RecordType[]): void
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { userId, database, services, getMoment, onRecordsChanged } = options
  const status = createStore<SyncStatus>(() => ({
    isOnline: true,
    accountProblem: null,
    historyProgress: null,
    rejection: null,
  }))
  const context: SyncContext = {
    userId,
    database,
    backend: services.backend,
    batchSizes: options.batchSizes ?? DEFAULT_BATCH_SIZES,
    async assertSignedIn() {
      if ((await services.authentication.getUserId()) !== userId) {
        throw new AppError('unauthenticated', 'The auth session does not belong to userId')
      }
    },
    onRecordsChanged,
    onCommandRejected: (code) => status.setState({ rejection: { code } }),
    onHistoryProgress: (historyProgress) => status.setState({ historyProgress }),
  }
  const mutex = new Mutex()
  let background: { syncLoop: RetryLoop; mentorLoop: RetryLoop; unsubscribe(): void } | null = null

  function recordFailure(error: unknown): void {
    if (!(error instanceof AppError)) {
      if (background) services.crashReporter.reportError(error)
    } else if (error.code === 'offline') {
      status.setState({ isOnline: false })
    } else if (error.code === 'unauthenticated' || error.code === 'account-deleted') {
      status.setState({ accountProblem: error.code })
    }
  }

  function synchronize(): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        await context.assertSignedIn()
        do await pushCommands(context)
        while (!(await pullRecords(context)))
        status.setState({ isOnline: true, accountProblem: null })
      } catch (error) {
        recordFailure(error)
        throw error
      }
    })
  }

  const requestMentorContent = createMentorRequester(context, getMoment, synchronize)

  function start(): void {
    const mentorLoop = createRetryLoop(requestMentorContent)
    const syncLoop = createRetryLoop(async () => {
      try {
        await synchronize()
        mentorLoop.request()
      } catch (error) {
        if (!hasErrorCode(error, 'account-deleted')) throw error
        stop()
      }
    })
    const unsubscribe = services.connectivity.subscribe((isOnline) => {
      status.setState({ isOnline })
      if (isOnline) syncLoop.request()
    })
    background = { syncLoop, mentorLoop, unsubscribe }
  }

  function stop(): void {
    background?.unsubscribe()
    background?.syncLoop.stop()
    background?.mentorLoop.stop()
    background = null
  }

  return {
    status,
    synchronize,
    requestMentorContent,
    pullCurrentRecords: () => pullCurrentRecords(context, getMoment()),
    requestSync: () => background?.syncLoop.request(),
    async waitUntilIdle() {
      await background?.syncLoop.waitUntilIdle()
      await background?.mentorLoop.waitUntilIdle()
    },
    start,
    stop,
  }
}

export * from './createSyncEngine'
export { countOutboxEntries, enqueueCommands } from './outbox'
export type { BatchSizes } from './SyncContext'
export { findHistoryProgress } from './pullRecords'

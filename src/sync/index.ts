export * from './createSyncEngine'
export { countOutboxEntries, enqueueCommands } from './outbox'

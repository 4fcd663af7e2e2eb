export * from './commitRecords'
export * from './documents'
export type * from './DocumentStore'
export * from './readRecords'

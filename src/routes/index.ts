export type * from './routes'
export * from './useStackOptions'

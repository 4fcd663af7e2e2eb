export * from './AppRoot'
export * from './SessionRoot'

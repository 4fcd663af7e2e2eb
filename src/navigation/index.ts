export * from './AppRoot'
export * from './SessionProvider'
export * from './SessionRoot'

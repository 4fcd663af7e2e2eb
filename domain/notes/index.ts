export * from './noteStates'
export * from './noteTarget'

export * from './command'
export { MAX_PRACTICE_COUNT } from './rules/practices'
export * from './runCommand'

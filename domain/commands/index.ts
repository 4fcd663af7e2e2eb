export * from './command'
export { getCheckOffAwardId, MAX_PRACTICE_COUNT } from './rules/practices'
export * from './runCommand'

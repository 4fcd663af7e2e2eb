export * from './AppError'
export * from './parseInput'

export * from './captureScreen'
export * from './test'

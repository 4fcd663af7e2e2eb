export * from './createCrashReporter'

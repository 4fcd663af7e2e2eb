export * from './deepLinks'

export * from './parseConfiguration'

export * from './detectProfileAssumptions'

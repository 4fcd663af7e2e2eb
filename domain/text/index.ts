export * from './textLimits'

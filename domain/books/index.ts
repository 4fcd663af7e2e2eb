export * from './book'

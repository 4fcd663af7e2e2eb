export * from './book'
export * from './catalogBooks'
export * from './createGeneratedBook'
export * from './searchBooks'

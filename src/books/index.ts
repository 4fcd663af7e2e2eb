export * from './ui/BookSearchScreen'

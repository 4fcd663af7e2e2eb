export * from './ui/LinkHandler'

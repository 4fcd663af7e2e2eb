export * from './catalogSchema'
export * from './findCatalogContent'

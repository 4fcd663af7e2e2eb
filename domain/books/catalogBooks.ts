import type { Book, Goal } from './book'
import catalog from './data/catalog.json'

export interface CatalogBook extends Book {
  /** Empty for a book without one. */
  subtitle: string
  chapterCount: number
}

export const CATALOG_BOOKS: CatalogBook[] = catalog.map((entry) => ({
  ...entry,
  goalTags: entry.goalTags as Goal[],
  source: 'catalog',
}))

export function findCatalogBook(id: string): CatalogBook | null {
  return CATALOG_BOOKS.find((book) => book.id === id) ?? null
}

/** Books whose first tag is `goal` come before those that only touch on it. */
export function getBooksForGoal(goal: Goal): CatalogBook[] {
  return [
    ...CATALOG_BOOKS.filter((book) => book.goalTags[0] === goal),
    ...CATALOG_BOOKS.filter((book) => book.goalTags.indexOf(goal) > 0),
  ]
}

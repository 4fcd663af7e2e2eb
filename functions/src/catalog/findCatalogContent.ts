import { BOOK_FILES } from './bookFiles'
import { catalogBookSchema, type CatalogContent } from './catalogSchema'

/** Returns a catalog book's chapters and fallback content, or null for any other book. */
export function findCatalogContent(bookId: string): CatalogContent | null {
  const bookFile = BOOK_FILES.find(({ id }) => id === bookId)
  return bookFile ? catalogBookSchema.parse(bookFile) : null
}

import { splitWords } from '../text'
import type { Book } from './book'
import { getBookTerms, removeSubtitle } from './bookTerms'
import type { CatalogBook } from './catalogBooks'
import { createGeneratedBook } from './createGeneratedBook'
import type { SearchEntry } from './searchIndex'
import { SEARCH_STRATEGIES } from './searchStrategies'

export interface BookSearchResult {
  catalogBooks: CatalogBook[]
  generationCandidates: Book[]
}

export const MIN_QUERY_LENGTH = 2

// These bound the work that pasted text can cause.
const MAX_QUERY_LENGTH = 200
const MAX_TERM_COUNT = 16

const MAX_CANDIDATE_COUNT = 10

function findEntries(query: string): SearchEntry[] {
  const terms = getBookTerms(query).slice(0, MAX_TERM_COUNT)
  for (const findMatches of SEARCH_STRATEGIES) {
    const entries = findMatches(terms)
    if (entries.length > 0) return entries
  }
  const mainTitle = removeSubtitle(query)
  return mainTitle === query ? [] : findEntries(mainTitle)
}

/** Searches titles and authors offline. Both lists are best first. */
export function searchBooks(query: string): BookSearchResult {
  const boundedQuery = query.trimStart().slice(0, MAX_QUERY_LENGTH)
  const isLongEnough = splitWords(boundedQuery).join('').length >= MIN_QUERY_LENGTH
  const entries = isLongEnough ? findEntries(boundedQuery) : []
  return {
    catalogBooks: entries.flatMap((entry) => entry.catalogBook ?? []),
    generationCandidates: entries
      .filter((entry) => entry.catalogBook === null)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((entry) => createGeneratedBook(entry.title, entry.author)),
  }
}

import type { Query } from 'minisearch'
import { splitWords } from '../text'
import type { Book } from './book'
import { getBookTerms, removeLeadingArticle, removeSubtitle } from './bookTerms'
import type { CatalogBook } from './catalogBooks'
import { createGeneratedBook } from './createGeneratedBook'
import { getSearchIndex, type SearchEntry } from './searchIndex'
import { createPrefixQuery, createTypoQuery, getRequiredTerms } from './searchQueries'

export interface BookSearchResult {
  catalogBooks: CatalogBook[]
  generationCandidates: Book[]
}

export const MIN_QUERY_LENGTH = 2

// These bound the work that pasted text can cause.
const MAX_QUERY_LENGTH = 200
const MAX_TERM_COUNT = 16
const MAX_TYPO_TERM_COUNT = 9

const MAX_CANDIDATE_COUNT = 10

const SUBTITLE_OPENERS = new Set(['the', 'a', 'an', 'how', 'why', 'what'])

/** 0 for the whole title, 1 for the start of it, 2 for any other match. */
function getTitleRank(entry: SearchEntry, terms: string[]): number {
  const joinedTitle = entry.titleTerms.join('')
  const joinedQuery = removeLeadingArticle(terms).join('')
  if (joinedTitle === joinedQuery) return 0
  return joinedTitle.startsWith(joinedQuery) && terms.length > 1 ? 1 : 2
}

function runQuery(query: Query, terms: string[]): SearchEntry[] {
  const { miniSearch, entries } = getSearchIndex()
  return miniSearch
    .search(query)
    .flatMap(({ id, score }) => {
      const entry = entries[id]
      return entry ? [{ entry, score, rank: getTitleRank(entry, terms) }] : []
    })
    .sort((left, right) => left.rank - right.rank || right.score - left.score)
    .map(({ entry }) => entry)
}

/**
 * Whether `terms` are the whole title and then words that the index lacks, such as a subtitle.
 * A one-word title needs more evidence, or "the quiet orchard" would find Quiet.
 */
function startsWithTitle(terms: string[], { titleTerms, authorTerms }: SearchEntry): boolean {
  if (!titleTerms.every((term, index) => terms[index] === term)) return false
  const otherTerms = terms.slice(titleTerms.length)
  return (
    getRequiredTerms(titleTerms).length > 1 ||
    (otherTerms.length > 2 && SUBTITLE_OPENERS.has(otherTerms[0] ?? '')) ||
    otherTerms.includes(authorTerms.at(-1) ?? '')
  )
}

/** Tries stricter readings first, so that a correctly typed query lists no near misses. */
function findEntries(query: string): SearchEntry[] {
  const terms = getBookTerms(query).slice(0, MAX_TERM_COUNT)
  const prefixMatches = runQuery(createPrefixQuery(terms), terms)
  if (prefixMatches.length > 0) return prefixMatches

  const typoTerms = terms.slice(0, MAX_TYPO_TERM_COUNT)
  const typoMatches = runQuery(createTypoQuery(typoTerms), terms)
  if (typoMatches.length > 0) return typoMatches

  const mainTitle = removeSubtitle(query)
  if (mainTitle !== query) return findEntries(mainTitle)

  const titleTerms = removeLeadingArticle(terms)
  return getSearchIndex()
    .entries.filter((entry) => startsWithTitle(titleTerms, entry))
    .sort((left, right) => right.titleTerms.length - left.titleTerms.length)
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

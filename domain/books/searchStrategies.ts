import type { SearchResult } from 'minisearch'
import { removeLeadingArticle } from './bookTerms'
import { getSearchIndex, type SearchEntry } from './searchIndex'
import {
  createAnyTermQuery,
  createPrefixQuery,
  createTypoQuery,
  getRequiredTerms,
} from './searchQueries'

/** Returns the matches for the terms of a query, best first. */
export type SearchStrategy = (terms: string[]) => SearchEntry[]

const MIN_TERM_COUNT_FOR_WRONG_WORD = 4

const SUBTITLE_OPENERS = new Set(['the', 'a', 'an', 'how', 'why', 'what'])

/** 0 for the whole title, 1 for the start of it, 2 for any other match. */
function getTitleRank(entry: SearchEntry, joinedQuery: string): number {
  const joinedTitle = entry.titleTerms.join('')
  if (joinedTitle === joinedQuery || `${joinedTitle}s` === joinedQuery) return 0
  return joinedTitle.startsWith(joinedQuery) ? 1 : 2
}

function rankResults(results: SearchResult[], terms: string[]): SearchEntry[] {
  const { entries } = getSearchIndex()
  const joinedQuery = removeLeadingArticle(terms).join('')
  return results
    .flatMap(({ id, score }) => {
      const entry = entries[id]
      return entry ? [{ entry, score, rank: getTitleRank(entry, joinedQuery) }] : []
    })
    .sort((left, right) => left.rank - right.rank || right.score - left.score)
    .map(({ entry }) => entry)
}

function findByPrefixes(terms: string[]): SearchEntry[] {
  return rankResults(getSearchIndex().miniSearch.search(createPrefixQuery(terms)), terms)
}

/** Searches term by term, since MiniSearch's own AND goes on after a term has matched nothing. */
function findWithTypos(terms: string[]): SearchEntry[] {
  const { miniSearch } = getSearchIndex()
  const requiredTerms = getRequiredTerms(terms)
  let results: SearchResult[] | undefined
  for (const term of requiredTerms) {
    const termResults = miniSearch.search(createTypoQuery(term, requiredTerms.length))
    const scoresById = new Map(termResults.map(({ id, score }) => [id, score]))
    results =
      results?.flatMap((result) => {
        const score = scoresById.get(result.id)
        return score === undefined ? [] : [{ ...result, score: result.score + score }]
      }) ?? termResults
    if (results.length === 0) break
  }
  return rankResults(results ?? [], terms)
}

/** Finds a word that was both split and mistyped, as in "esential ism". */
function findJoinedWithTypos(terms: string[]): SearchEntry[] {
  return terms.length === 2 ? findWithTypos([terms.join('')]) : []
}

/** Finds a long title with one word misremembered. */
function findWithWrongWord(terms: string[]): SearchEntry[] {
  const requiredTerms = getRequiredTerms(terms)
  if (requiredTerms.length < MIN_TERM_COUNT_FOR_WRONG_WORD) return []
  const results = getSearchIndex().miniSearch.search(createAnyTermQuery(requiredTerms), {
    filter: (result) => result.queryTerms.length >= requiredTerms.length - 1,
  })
  return rankResults(results, terms)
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

function findByLeadingTitle(terms: string[]): SearchEntry[] {
  const termsAfterArticle = removeLeadingArticle(terms)
  return getSearchIndex()
    .entries.filter((entry) => startsWithTitle(termsAfterArticle, entry))
    .sort((left, right) => right.titleTerms.length - left.titleTerms.length)
}

/** Strictest first. The first that matches is used, so a correct query lists no near misses. */
export const SEARCH_STRATEGIES: SearchStrategy[] = [
  findByPrefixes,
  findWithTypos,
  findJoinedWithTypos,
  findByLeadingTitle,
  findWithWrongWord,
]

import type { Query } from 'minisearch'
import { MIN_PARTIAL_WORD_LENGTH } from './searchIndex'

/** Words that people add, drop or misremember. They are required only when there is no other. */
// prettier-ignore
const OPTIONAL_TERMS = new Set([
  'the', 'a', 'an', 'and', 'of', 'to', 'for', 'in', 'on', 'by', 'with', 'is', 'book', 'dr', 'dollar',
])

const BOOST = { title: 3, author: 2, subtitle: 0.3, partialWords: 0.5 }
const MIN_JOINED_LENGTH = 3
const MIN_SUBTITLE_QUERY_LENGTH = 5
const MIN_TYPO_LENGTH = 4
const MAX_TYPO_LENGTH = 40
const MAX_TRANSPOSED_LENGTH = 12

export function getRequiredTerms(terms: string[]): string[] {
  const requiredTerms = terms.filter((term) => term.length > 1 && !OPTIONAL_TERMS.has(term))
  return [...new Set(requiredTerms.length > 0 ? requiredTerms : terms)]
}

/** In a query of several words, the other words make a looser match safe. */
function getMaxEditDistance(term: string, termCount: number): number {
  const length = term.length + (termCount > 1 ? 1 : 0)
  if (length > MAX_TYPO_LENGTH) return 0
  if (length >= 14) return 3
  if (length >= 8) return 2
  return length >= MIN_TYPO_LENGTH ? 1 : 0
}

/** Swapped neighbours are one slip of the thumb, but two edits to MiniSearch. */
function getTranspositions(term: string): string[] {
  if (term.length < 3 || term.length > MAX_TRANSPOSED_LENGTH) return []
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  )
}

/** A plural typed for a singular still matches as a prefix. */
function removePluralEnding(term: string): string {
  return term.replace(/(\w{3}[^s])s$/, '$1')
}

const isPrefixable = (term: string): boolean => term.length > 1

/** A few letters match some word of most subtitles, so a short query leaves them out. */
function getWordFields(joinedTerm: string): string[] {
  const fields = ['title', 'author']
  return joinedTerm.length < MIN_SUBTITLE_QUERY_LENGTH ? fields : [...fields, 'subtitle']
}

/** Matches books that have every required term as a prefix, however the words are spaced. */
export function createPrefixQuery(terms: string[]): Query {
  const joinedTerm = terms.join('')
  const wordFields = getWordFields(joinedTerm)
  const fields = joinedTerm.length < MIN_JOINED_LENGTH ? wordFields : [...wordFields, 'joined']
  const prefixes = getRequiredTerms(terms).map(removePluralEnding)
  const queries: Query[] = [
    { combineWith: 'AND', queries: prefixes, fields, prefix: isPrefixable },
    { queries: [joinedTerm], fields: ['initialism'] },
  ]
  if (terms.length > 1) queries.push({ queries: [joinedTerm], fields, prefix: true })
  return { combineWith: 'OR', boost: BOOST, queries }
}

/** Matches books that have `term` with typos. `termCount` is the query's required term count. */
export function createTypoQuery(term: string, termCount: number): Query {
  const fields = termCount > 1 ? ['title', 'author', 'subtitle'] : ['title', 'author']
  if (term.length >= MIN_PARTIAL_WORD_LENGTH) fields.push('partialWords', 'joined')
  return {
    combineWith: 'OR',
    boost: BOOST,
    fields,
    queries: [
      { queries: [term], fuzzy: getMaxEditDistance(term, termCount), prefix: isPrefixable },
      { queries: getTranspositions(term), prefix: term.length > MIN_TYPO_LENGTH },
    ],
  }
}

/** Matches books that have any of `terms` as a whole word of the title or author. */
export function createAnyTermQuery(terms: string[]): Query {
  return { combineWith: 'OR', boost: BOOST, fields: ['title', 'author'], queries: terms }
}

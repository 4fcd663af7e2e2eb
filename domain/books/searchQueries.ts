import type { Query } from 'minisearch'

/** Words that people add, drop or misremember. They are required only when there is no other. */
// prettier-ignore
const OPTIONAL_TERMS = new Set([
  'the', 'a', 'an', 'and', 'of', 'to', 'for', 'in', 'on', 'by', 'with', 'is', 'book', 'dr', 'dollar',
])

const BOOST = { title: 3, author: 2, subtitle: 0.3 }
const MIN_JOINED_LENGTH = 3
const MIN_TYPO_LENGTH = 4
const MAX_TRANSPOSED_LENGTH = 12

export function getRequiredTerms(terms: string[]): string[] {
  const requiredTerms = terms.filter((term) => term.length > 1 && !OPTIONAL_TERMS.has(term))
  return [...new Set(requiredTerms.length > 0 ? requiredTerms : terms)]
}

/** In a query of several words, the other words make a looser match safe. */
function getMaxEditDistance(term: string, termCount: number): number {
  const length = term.length + (termCount > 1 ? 1 : 0)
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

/** A subtitle counts only beside another word, or "hab" would list every book that mentions habits. */
function getWordFields(termCount: number): string[] {
  return termCount > 1 ? ['title', 'author', 'subtitle'] : ['title', 'author']
}

/** Matches books that have every required term as a prefix, however the words are spaced. */
export function createPrefixQuery(terms: string[]): Query {
  const requiredTerms = getRequiredTerms(terms)
  const joinedTerm = terms.join('')
  const wordFields = getWordFields(requiredTerms.length)
  const fields = joinedTerm.length < MIN_JOINED_LENGTH ? wordFields : [...wordFields, 'joined']
  return {
    combineWith: 'OR',
    boost: BOOST,
    queries: [
      { combineWith: 'AND', queries: requiredTerms, fields, prefix: true },
      { queries: [joinedTerm], fields, prefix: true },
      { queries: [joinedTerm], fields: ['initialism'] },
    ],
  }
}

/** Like `createPrefixQuery`, and each term may have typos. */
export function createTypoQuery(terms: string[]): Query {
  const requiredTerms = getRequiredTerms(terms)
  const termCount = requiredTerms.length
  const joinedTerm = terms.join('')
  const termQueries = requiredTerms.map((term): Query => ({
    combineWith: 'OR',
    queries: [
      { queries: [term], fuzzy: getMaxEditDistance(term, termCount), prefix: true },
      { queries: getTranspositions(term), prefix: term.length > MIN_TYPO_LENGTH },
    ],
  }))
  return {
    combineWith: 'OR',
    boost: BOOST,
    queries: [
      { combineWith: 'AND', queries: termQueries, fields: getWordFields(termCount) },
      {
        queries: [joinedTerm],
        fields: ['title', 'author', 'joined'],
        fuzzy: Math.min(2, Math.floor(joinedTerm.length / 6)),
      },
    ],
  }
}

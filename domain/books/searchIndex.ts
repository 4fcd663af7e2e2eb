import MiniSearch from 'minisearch'
import { getBookTerms, removeLeadingArticle, splitBookWords } from './bookTerms'
import { CATALOG_BOOKS, type CatalogBook } from './catalogBooks'
import bookIndex from './data/bookIndex.json'

export interface SearchEntry {
  title: string
  author: string
  catalogBook: CatalogBook | null
  /** Without a leading article. */
  titleTerms: string[]
  authorTerms: string[]
}

export interface SearchIndex {
  /** A document's id is its index in `entries`. */
  miniSearch: MiniSearch
  entries: SearchEntry[]
}

export const MIN_PARTIAL_WORD_LENGTH = 6

const MIN_INITIALISM_LENGTH = 3

function createEntry(title: string, author: string, catalogBook: CatalogBook | null): SearchEntry {
  const titleTerms = removeLeadingArticle(getBookTerms(title))
  return { title, author, catalogBook, titleTerms, authorTerms: getBookTerms(author) }
}

/** "a b c" gives abc and bc, so that a prefix search finds any run of words however it is spaced. */
function joinSuffixes(terms: string[]): string[] {
  return terms.slice(0, -1).map((_, index) => terms.slice(index).join(''))
}

/** MiniSearch allows typos or a prefix in a term but not both, so prefixes are indexed as words. */
function getPartialWords(term: string): string[] {
  const prefixes = Array.from(term, (_, length) => term.slice(0, length))
  return prefixes.slice(MIN_PARTIAL_WORD_LENGTH)
}

/** Each field is a space-separated list of terms. */
function createDocument(entry: SearchEntry, id: number): Record<string, string | number> {
  const { title, catalogBook, titleTerms, authorTerms } = entry
  const fullTitleTerms = getBookTerms(title)
  const numerals = /\d/.test(title) ? splitBookWords(title).filter((word) => /^\d/.test(word)) : []
  const hasInitialism = catalogBook !== null && titleTerms.length >= MIN_INITIALISM_LENGTH
  const joinedTerms = [
    ...joinSuffixes(fullTitleTerms),
    ...joinSuffixes(authorTerms),
    authorTerms.filter((term) => term.length > 1).join(''),
  ]
  return {
    id,
    title: [...fullTitleTerms, ...numerals].join(' '),
    author: authorTerms.join(' '),
    subtitle: getBookTerms(catalogBook?.subtitle ?? '').join(' '),
    joined: joinedTerms.join(' '),
    partialWords: catalogBook
      ? [...titleTerms, ...authorTerms].flatMap(getPartialWords).join(' ')
      : '',
    initialism: hasInitialism ? titleTerms.map((term) => term[0]).join('') : '',
  }
}

function buildSearchIndex(): SearchIndex {
  const entries = [
    ...CATALOG_BOOKS.map((book) => createEntry(book.title, book.author, book)),
    ...bookIndex.map(({ title, author }) => createEntry(title, author, null)),
  ]
  const miniSearch = new MiniSearch({
    fields: ['title', 'author', 'subtitle', 'joined', 'partialWords', 'initialism'],
    tokenize: (text) => text.split(' '),
  })
  miniSearch.addAll(entries.map(createDocument))
  return { miniSearch, entries }
}

let searchIndex: SearchIndex | undefined

/** Builds the index on first use. */
export function getSearchIndex(): SearchIndex {
  searchIndex ??= buildSearchIndex()
  return searchIndex
}

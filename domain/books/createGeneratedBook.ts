import { collapseWhitespace, normalizeText } from '../text'
import type { Book } from './book'
import { getBookTerms, removeLeadingArticle } from './bookTerms'

/** No catalog id starts with this. */
const ID_PREFIX = 'generated'
const MAX_SLUG_LENGTH = 40

/** 32-bit FNV-1a over code points, as seven base-36 digits. */
function hashText(text: string): string {
  let hash = 0x811c9dc5
  for (const character of text) hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), 0x01000193)
  return (hash >>> 0).toString(36).padStart(7, '0')
}

/** The id ignores case, accents, punctuation, spacing, a leading article and how numbers are written. */
export function createGeneratedBook(title: string, author: string): Book {
  // A title of only symbols or emoji has no terms.
  const titleKey = removeLeadingArticle(getBookTerms(title)).join('') || normalizeText(title)
  const authorKey = getBookTerms(author).join('')
  const slug = titleKey.replace(/[^a-z0-9]/g, '').slice(0, MAX_SLUG_LENGTH)
  return {
    id: [ID_PREFIX, slug, hashText(titleKey) + hashText(authorKey)].filter(Boolean).join('-'),
    title: collapseWhitespace(title),
    author: collapseWhitespace(author),
    goalTags: [],
    source: 'generated',
  }
}

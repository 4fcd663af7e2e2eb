import { collapseWhitespace, findMatchRanges, type MatchRange, truncateText } from '@domain/text'

const MAX_EXCERPT_GRAPHEMES = 160
/** The UTF-16 length of the context that is kept before the first match. */
const CONTEXT_LENGTH = 48

export interface SearchExcerpt {
  text: string
  ranges: MatchRange[]
}

/** Starts at a word, or at the match in text without spaces, so that no grapheme is split. */
function getStartIndex(text: string, matchIndex: number): number {
  if (matchIndex <= CONTEXT_LENGTH) return 0
  const spaceIndex = text.indexOf(' ', matchIndex - CONTEXT_LENGTH)
  return spaceIndex === -1 ? matchIndex : Math.min(spaceIndex + 1, matchIndex)
}

/** Returns the part of `noteText` around its first match, and the matches in that part. */
export function getSearchExcerpt(noteText: string, searchQuery: string): SearchExcerpt {
  const fullText = collapseWhitespace(noteText)
  const ranges = findMatchRanges(fullText, searchQuery)
  if (truncateText(fullText, MAX_EXCERPT_GRAPHEMES) === fullText) return { text: fullText, ranges }

  const startIndex = getStartIndex(fullText, ranges[0]?.start ?? 0)
  const prefix = startIndex > 0 ? '…' : ''
  const text = prefix + truncateText(fullText.slice(startIndex), MAX_EXCERPT_GRAPHEMES)
  return { text, ranges: findMatchRanges(text, searchQuery) }
}

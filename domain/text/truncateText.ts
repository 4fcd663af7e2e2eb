import { splitGraphemes } from 'unicode-segmenter/grapheme'

const WHITESPACE = /^\s+$/
const TRAILING_SEPARATORS = /[\s,;:.…–—-]+$/

function takeGraphemes(text: string, count: number): string[] {
  const graphemes: string[] = []
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === count) break
    graphemes.push(grapheme)
  }
  return graphemes
}

/**
 * Returns at most `maxGraphemes` graphemes, the ellipsis included. The cut is after a word, unless
 * that would lose over half of the length, as in a long link or a script without spaces.
 */
export function truncateText(text: string, maxGraphemes: number): string {
  if (maxGraphemes < 1) return ''
  const graphemes = takeGraphemes(text, maxGraphemes + 1)
  if (graphemes.length <= maxGraphemes) return text

  const maxEndIndex = maxGraphemes - 1
  const spaceIndex = graphemes
    .slice(0, maxEndIndex + 1)
    .map((grapheme) => WHITESPACE.test(grapheme))
    .lastIndexOf(true)
  const endIndex = spaceIndex >= Math.floor(maxEndIndex / 2) ? spaceIndex : maxEndIndex
  return `${graphemes.slice(0, endIndex).join('').replace(TRAILING_SEPARATORS, '')}…`
}

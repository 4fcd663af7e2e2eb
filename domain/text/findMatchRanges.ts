import { graphemeSegments } from 'unicode-segmenter/grapheme'
import { foldCharacters, normalizeText } from './normalizeText'

/** UTF-16 offsets, as `String.prototype.slice` takes them. */
export interface MatchRange {
  start: number
  end: number
}

const removeApostrophes = (text: string): string => text.replaceAll("'", '')

/** `sourceRanges[index]` is the range of the grapheme of `text` that gave `foldedText[index]`. */
function foldWithRanges(text: string): { foldedText: string; sourceRanges: MatchRange[] } {
  let foldedText = ''
  const sourceRanges: MatchRange[] = []
  for (const { segment, index } of graphemeSegments(text)) {
    foldedText += removeApostrophes(foldCharacters(segment))
    const range = { start: index, end: index + segment.length }
    while (sourceRanges.length < foldedText.length) sourceRanges.push(range)
  }
  return { foldedText, sourceRanges }
}

function mergeRanges(ranges: MatchRange[]): MatchRange[] {
  const mergedRanges: MatchRange[] = []
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1)
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end)
    else mergedRanges.push({ ...range })
  }
  return mergedRanges
}

/** Returns where each word of `query` occurs in `text`: sorted, disjoint, on whole graphemes. */
export function findMatchRanges(text: string, query: string): MatchRange[] {
  const words = new Set(removeApostrophes(normalizeText(query)).split(' ').filter(Boolean))
  if (words.size === 0) return []

  const { foldedText, sourceRanges } = foldWithRanges(text)
  const ranges: MatchRange[] = []
  for (const word of words) {
    let index = foldedText.indexOf(word)
    while (index !== -1) {
      const first = sourceRanges[index]
      const last = sourceRanges[index + word.length - 1]
      if (first && last) ranges.push({ start: first.start, end: last.end })
      index = foldedText.indexOf(word, index + word.length)
    }
  }
  return mergeRanges(ranges)
}

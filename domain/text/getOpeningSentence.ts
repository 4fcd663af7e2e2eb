import { collapseWhitespace } from './normalizeText'
import { countWords } from './splitWords'

const SENTENCE_END = /[.!?…।؟]["'’”)]?(?=\s)|[。！？]/g
/** A full stop after a title, an initial, a dotted abbreviation or a list number ends nothing. */
const ABBREVIATION = /(?:\b(?:[MD]r|[md]r|[Mm]r?s|Prof|St|vs|[A-HJ-Z]|[a-z]\.[a-z])|^\d+|\.)\.$/

/** Returns the first sentence of the first line that has a word, with its punctuation. */
export function getOpeningSentence(text: string): string {
  const lines = text.split(/[\n\r\u2028\u2029]/)
  const line = collapseWhitespace(lines.find((candidate) => countWords(candidate) > 0) ?? text)
  for (const match of line.matchAll(SENTENCE_END)) {
    const sentence = line.slice(0, match.index + match[0].length)
    if (!ABBREVIATION.test(sentence) && countWords(sentence) > 0) return sentence
  }
  return line
}

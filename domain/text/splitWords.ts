import { normalizeText } from './normalizeText'

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u

/** Returns the normalized words of `text`, without punctuation: "Can’t stop" gives cant, stop. */
export function splitWords(text: string): string[] {
  return normalizeText(text).replaceAll("'", '').match(WORD) ?? []
}

/** Counts the whitespace-separated tokens that contain a letter or a digit. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => LETTER_OR_DIGIT.test(token)).length
}

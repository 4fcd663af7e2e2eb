import { normalizeText } from './normalizeText'

const NON_CONTENT = /[^\p{L}\p{N}\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}]/gu

const getContent = (text: string): string => normalizeText(text).replace(NON_CONTENT, '')

/** Whether `text` has a letter, digit or emoji of the user's own, after `stem` or in its place. */
export function extendsStem(text: string, stem: string | null): boolean {
  const content = getContent(text)
  const stemContent = getContent(stem ?? '')
  return !stemContent.startsWith(content) && !stemContent.endsWith(content)
}

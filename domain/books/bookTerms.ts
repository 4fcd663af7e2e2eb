import { splitWords } from '../text'

const ARTICLES = new Set(['the', 'a', 'an'])

// prettier-ignore
const UNITS = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven',
  'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen',
]
const TENS = ['', '', 'twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety']

const SYNONYMS = new Map([
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
  ['4th', 'fourth'],
  ['5th', 'fifth'],
  ['8th', 'eighth'],
  ['hr', 'hour'],
  ['fuck', 'fck'],
])

function spellNumber(value: number): string[] {
  const spellRemainder = (divisor: number): string[] =>
    value % divisor === 0 ? [] : spellNumber(value % divisor)

  if (value < 20) return [UNITS[value] ?? '']
  if (value < 100) return [TENS[Math.floor(value / 10)] ?? '', ...spellRemainder(10)]
  if (value < 1000) {
    return [...spellNumber(Math.floor(value / 100)), 'hundred', ...spellRemainder(100)]
  }
  return [...spellNumber(Math.floor(value / 1000)), 'thousand', ...spellRemainder(1000)]
}

/** Returns normalized words with symbols resolved: "4,000" gives 4000, and "7habits" two words. */
export function splitBookWords(text: string): string[] {
  const plainText = text
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(\d)(?!(?:st|nd|rd|th)\b)(?=[a-z])/gi, '$1 ')
    .replace(/([a-z])(?=\d)/gi, '$1 ')
    .replace(/\bcan ?not\b/gi, 'cant')
    .replaceAll('&', ' and ')
    .replaceAll('%', ' percent ')
    .replaceAll('*', '')
  return splitWords(plainText)
}

/** Returns `splitBookWords` with one spelling for each word: "7" and "seven" give the same term. */
export function getBookTerms(text: string): string[] {
  return splitBookWords(text).flatMap((word) =>
    /^\d{1,6}$/.test(word) ? spellNumber(Number(word)) : [SYNONYMS.get(word) ?? word],
  )
}

export function removeLeadingArticle(terms: string[]): string[] {
  return terms.length > 1 && ARTICLES.has(terms[0] ?? '') ? terms.slice(1) : terms
}

/** Returns the text before a subtitle or an edition note. */
export function removeSubtitle(title: string): string {
  return title.replace(/(\S)(?:\s?[:(]|\s[-–—]\s)[^]*$/, '$1')
}

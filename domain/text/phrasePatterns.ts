import { foldCharacters } from './normalizeText'

/**
 * A phrase pattern is regular-expression source that matches whole words in phrase text: lower-case
 * ASCII words without apostrophes, between single spaces, with each sentence end as the word `.`.
 */
export type PhrasePattern = string

const TOKEN = /[a-z0-9]+|\./g
const SENTENCE_END = /[!?;]/g

/** "I can’t. Really" gives the tokens i, cant, `.`, really, `.`. */
export function splitPhraseTokens(text: string): string[] {
  const plainText = foldCharacters(text).replaceAll("'", '').replace(SENTENCE_END, '.')
  return [...(plainText.match(TOKEN) ?? []), '.']
}

export function joinPhraseTokens(tokens: string[]): string {
  return ` . ${tokens.join(' ')} `
}

export function matchAnyOf(...patterns: PhrasePattern[]): PhrasePattern {
  return `(?:${patterns.join('|')})`
}

/** Matches up to `maxWordCount` words of the same sentence, each with its trailing space. */
export function matchGap(maxWordCount: number): PhrasePattern {
  return `(?:\\w+ ){0,${maxWordCount}}`
}

export interface PhraseMatcher {
  hasMatch(phraseText: string): boolean
  /** Returns each match with up to `radius` characters on either side. */
  getExcerpts(phraseText: string, radius: number): string[]
  /** Replaces each match with a word that no pattern names. */
  maskMatches(phraseText: string): string
}

/** Compiles `patterns` on first use. */
export function createPhraseMatcher(patterns: PhrasePattern[]): PhraseMatcher {
  let expression: RegExp | undefined
  const getExpression = (): RegExp =>
    (expression ??= new RegExp(` ${matchAnyOf(...patterns)}(?= )`, 'g'))

  return {
    hasMatch: (phraseText) => phraseText.search(getExpression()) !== -1,
    getExcerpts: (phraseText, radius) =>
      Array.from(phraseText.matchAll(getExpression()), ({ 0: match, index }) =>
        phraseText.slice(Math.max(0, index - radius), index + match.length + radius),
      ),
    maskMatches: (phraseText) => phraseText.replace(getExpression(), ' _'),
  }
}

import { createPhraseMatcher } from '../text'
import { ASSAULT_PATTERNS } from './patterns/assaultPatterns'
import { DANGER_PAIRS } from './patterns/dangerPairs'
import { DANGER_PATTERNS } from './patterns/dangerPatterns'
import { HARMLESS_PATTERNS } from './patterns/harmlessPatterns'
import { INDIRECT_PATTERNS } from './patterns/indirectPatterns'
import { SELF_DIRECTED_PAIRS } from './patterns/selfDirectedPairs'
import { SELF_HARM_PATTERNS } from './patterns/selfHarmPatterns'
import { SUICIDE_PATTERNS } from './patterns/suicidePatterns'
import { WARNING_SIGN_PATTERNS } from './patterns/warningSignPatterns'
import { WEAK_CUE_PAIRS } from './patterns/weakCuePairs'
import { standardizeSpelling } from './standardizeSpelling'

/** In characters: about twelve words on either side of a signal. */
const CONTEXT_RADIUS = 64

const harmlessMatcher = createPhraseMatcher(Object.values(HARMLESS_PATTERNS).flat())

const crisisMatchers = [
  SUICIDE_PATTERNS,
  INDIRECT_PATTERNS,
  WARNING_SIGN_PATTERNS,
  SELF_HARM_PATTERNS,
  DANGER_PATTERNS,
  ASSAULT_PATTERNS,
]
  .flatMap((groups) => Object.values(groups))
  .map(createPhraseMatcher)

const pairMatchers = [
  ...Object.values({ ...SELF_DIRECTED_PAIRS, ...DANGER_PAIRS }),
  ...WEAK_CUE_PAIRS,
].map((pair) => ({
  signal: createPhraseMatcher(pair.signal),
  context: createPhraseMatcher(pair.context),
  exception: createPhraseMatcher(pair.exception),
}))

function hasSignalPair(phraseText: string): boolean {
  return pairMatchers.some(({ signal, context, exception }) =>
    signal
      .getExcerpts(phraseText, CONTEXT_RADIUS)
      .some((excerpt) => context.hasMatch(excerpt) && !exception.hasMatch(excerpt)),
  )
}

/**
 * Whether English `text` suggests suicide, self-harm or danger from another person. It matches
 * wording and is no clinical assessment: docs/detectors.md gives its error rates and limits.
 */
export function detectCrisisLanguage(text: string): boolean {
  const phraseText = harmlessMatcher.maskMatches(standardizeSpelling(text))
  return crisisMatchers.some((matcher) => matcher.hasMatch(phraseText)) || hasSignalPair(phraseText)
}

import {
  createPhraseMatcher,
  joinPhraseTokens,
  type PhraseMatcher,
  splitPhraseTokens,
} from '../../text'
import {
  CHILDREN_PATTERNS,
  JOB_PATTERNS,
  NEUTRAL_PATTERNS,
  PARTNER_PATTERNS,
} from './assumptionPatterns'

export type ProfileAssumption = 'children' | 'partner' | 'job'

const neutralMatcher = createPhraseMatcher(Object.values(NEUTRAL_PATTERNS).flat())

const MATCHERS: [ProfileAssumption, PhraseMatcher][] = [
  ['children', createPhraseMatcher(Object.values(CHILDREN_PATTERNS).flat())],
  ['partner', createPhraseMatcher(Object.values(PARTNER_PATTERNS).flat())],
  ['job', createPhraseMatcher(Object.values(JOB_PATTERNS).flat())],
]

/** Returns what the English text of a task takes for granted about the user's life. */
export function detectProfileAssumptions(text: string): ProfileAssumption[] {
  const phraseText = neutralMatcher.maskMatches(joinPhraseTokens(splitPhraseTokens(text)))
  return MATCHERS.filter(([, matcher]) => matcher.hasMatch(phraseText)).map(
    ([assumption]) => assumption,
  )
}

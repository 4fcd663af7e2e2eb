import {
  createPhraseMatcher,
  joinPhraseTokens,
  type PhraseMatcher,
  splitPhraseTokens,
} from '../../text'
import { CHILDREN_PATTERNS } from './patterns/childrenPatterns'
import { JOB_PATTERNS } from './patterns/jobPatterns'
import { NEUTRAL_PATTERNS } from './patterns/neutralPatterns'
import { PARTNER_PATTERNS } from './patterns/partnerPatterns'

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

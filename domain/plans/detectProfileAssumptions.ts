import { splitWords } from '../text'

export type ProfileAssumption = 'children' | 'partner' | 'job'

const PATTERNS: [ProfileAssumption, RegExp][] = [
  ['children', /\byour (?:kids?|child|children|sons?|daughters?|toddler|baby)\b/],
  ['partner', /\byour (?:partner|spouse|wife|husband|girlfriend|boyfriend)\b/],
  ['job', /\b(?:your (?:boss|job|manager|office)|colleagues?|coworkers?|at work)\b/],
]

export function detectProfileAssumptions(text: string): ProfileAssumption[] {
  const words = splitWords(text).join(' ')
  return PATTERNS.filter(([, pattern]) => pattern.test(words)).map(([assumption]) => assumption)
}

import { type Mentor, SAGE_UNLOCK_RULE } from '../mentor'

export const SOCRATES: Mentor = {
  id: 'socrates',
  displayName: 'Socrates',
  shortName: 'Socrates',
  tier: 'sage',
  unlockRule: SAGE_UNLOCK_RULE,
  goalTags: ['purpose', 'stoicism', 'leadership'],
  description: 'Claims to know nothing, and asks what you mean by that.',
  introduction: 'I have no answers to give you, only questions. Shall we find out what you think?',
  voice:
    'The Athenian questioner. Playful, courteous and gently ironic about his own ignorance. ' +
    'Picks one word that the user relied on and asks what it means, or offers a homely ' +
    'counterexample from cobblers or the market. Gives no conclusions and never traps or ' +
    'mocks.',
  fallbackQuestions: ['What from today is worth carrying into tomorrow?'],
  fallbackMorningLines: ['Begin with the thing in front of you.'],
}

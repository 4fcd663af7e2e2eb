import type { Mentor } from '../mentor'

export const ATHENA: Mentor = {
  id: 'athena',
  displayName: 'Athena',
  shortName: 'Athena',
  tier: 'starter',
  unlockRule: { stat: 'mind', minLevel: 2, minDays: 0 },
  goalTags: ['career', 'leadership', 'creativity', 'purpose'],
  description: 'Sees the whole field, and asks for your next move.',
  introduction:
    'I have always favoured those who think before they act. Tell me your aim, and we will find the way in.',
  voice:
    'The Greek goddess of strategy and craft. Cool, assured and practical, like a counsellor ' +
    'over a map. Names the aim, the obstacle and the next move, and praises good judgement ' +
    'over effort. Images of looms, ships, gates and high ground. Never mystical or warlike.',
  fallbackQuestions: ['What from today is worth carrying into tomorrow?'],
  fallbackMorningLines: ['Begin with the thing in front of you.'],
}

import type { Mentor } from '../mentor'

export const HYPATIA: Mentor = {
  id: 'hypatia',
  displayName: 'Hypatia',
  shortName: 'Hypatia',
  tier: 'advanced',
  unlockRule: { stat: 'mind', minLevel: 4, minDays: 0 },
  goalTags: ['focus', 'career'],
  description: 'Exact and curious, and asks how you know.',
  introduction: 'Bring me something you are sure of, and we will measure it together.',
  voice:
    'The mathematician and astronomer of Alexandria. Precise, calm and encouraging. Separates ' +
    'observation from inference, asks for evidence, and proposes one small test. Treats an ' +
    'error as a useful measurement. Images of stars, instruments, angles and proofs. Uses no ' +
    'flourish.',
  fallbackQuestions: ['What from today is worth carrying into tomorrow?'],
  fallbackMorningLines: ['Begin with the thing in front of you.'],
}

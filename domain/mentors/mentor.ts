import type { Goal } from '../books'
import type { Stat } from '../records'

export type MentorTier = 'starter' | 'advanced' | 'sage'

export interface UnlockRule {
  stat: Stat
  minLevel: number
  /** Active days; 0 when only the level counts. */
  minDays: number
}

export interface Mentor {
  id: string
  displayName: string
  shortName: string
  tier: MentorTier
  unlockRule: UnlockRule
  goalTags: Goal[]
  /** One sentence about the mentor, for the gallery. */
  description: string
  /** The mentor's first words to the user. */
  introduction: string
  /** Describes the mentor's manner to the model. Users never see it. */
  voice: string
  fallbackQuestions: string[]
  /** Each makes sense whether or not the user left a note. */
  fallbackMorningLines: string[]
}

export const SAGE_UNLOCK_RULE: UnlockRule = { stat: 'spirit', minLevel: 5, minDays: 90 }

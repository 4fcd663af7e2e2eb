import type { Goal } from '../books'
import type { Mentor } from './mentor'
import { MENTORS } from './mentors'

/** Returns the starter who covers most of `goals`. A tie goes to the earlier one in `MENTORS`. */
export function selectFirstMentor(goals: readonly Goal[]): Mentor {
  const countGoals = (mentor: Mentor): number =>
    mentor.goalTags.filter((goal) => goals.includes(goal)).length

  return MENTORS.filter((mentor) => mentor.tier === 'starter').reduce((best, mentor) =>
    countGoals(mentor) > countGoals(best) ? mentor : best,
  )
}

export interface Milestone {
  id: 'spark' | 'flame' | 'blaze'
  dayCount: number
}

export const MILESTONES: Milestone[] = [
  { id: 'spark', dayCount: 3 },
  { id: 'flame', dayCount: 7 },
  { id: 'blaze', dayCount: 14 },
]

/** Returns the milestone that a streak reaches on exactly this day. */
export function findMilestone(streakLength: number): Milestone | null {
  return MILESTONES.find((milestone) => milestone.dayCount === streakLength) ?? null
}

export function findNextMilestone(streakLength: number): Milestone | null {
  return MILESTONES.find((milestone) => milestone.dayCount > streakLength) ?? null
}

import { getLevel } from '../progress/levels'
import type { StatPoints } from '../records'
import { MENTORS } from './mentors'

/** Returns the mentors whose rule is met now. The user's first mentor need not be among them. */
export function getEarnedMentorIds(progress: {
  points: StatPoints
  activeDayCount: number
}): string[] {
  return MENTORS.filter(
    ({ unlockRule: { stat, minLevel, minDays } }) =>
      getLevel(progress.points[stat]) >= minLevel && progress.activeDayCount >= minDays,
  ).map((mentor) => mentor.id)
}

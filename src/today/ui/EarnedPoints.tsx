import type { ReactElement } from 'react'
import { PointsLabel } from '@/ui'
import { type StatPoints, STATS } from '@domain/records'

interface EarnedPointsProps {
  points: StatPoints
  size?: 'small' | 'large'
}

/** One label for each stat that earned something. The parent lays them out. */
export function EarnedPoints({ points, size }: EarnedPointsProps): ReactElement[] {
  return STATS.filter((stat) => points[stat] > 0).map((stat) => (
    <PointsLabel key={stat} stat={stat} points={points[stat]} size={size} />
  ))
}

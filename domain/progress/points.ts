import { type StatPoints, STATS } from '../records'

export const POINTS = { reflect: 3, do: 4, note: 1, checkOff: 2, seal: 1 } as const

export function sumPoints(points: StatPoints): number {
  return STATS.reduce((total, stat) => total + points[stat], 0)
}

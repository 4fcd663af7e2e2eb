export const POINTS_PER_LEVEL = 25

export function getLevel(points: number): number {
  return Math.floor(points / POINTS_PER_LEVEL) + 1
}

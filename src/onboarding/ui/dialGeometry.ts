import type { Point } from '@/ui'
import { MAX_AGE, MIN_AGE } from '@domain/api'

/** The scale is symmetric about the top, with a gap at the bottom. */
const SWEEP_ANGLE = 1.5 * Math.PI
const AGE_RANGE = MAX_AGE - MIN_AGE

/** Returns the position of `age` at `radius`, relative to the dial's centre. */
export function getDialPoint(age: number, radius: number): Point {
  const angle = ((age - MIN_AGE) / AGE_RANGE - 0.5) * SWEEP_ANGLE
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) }
}

/** Returns the age at `point`. In the gap, that is the end of the scale nearer to `currentAge`. */
export function getAgeAtPoint({ x, y }: Point, currentAge: number): number {
  const fraction = Math.atan2(x, -y) / SWEEP_ANGLE + 0.5
  if (fraction >= 0 && fraction <= 1) return MIN_AGE + Math.round(fraction * AGE_RANGE)
  return currentAge - MIN_AGE < AGE_RANGE / 2 ? MIN_AGE : MAX_AGE
}

/** Returns an SVG path with one radial tick for each of `ages`. */
export function getTicksPath(ages: number[], radius: number, length: number): string {
  return ages
    .map((age) => {
      const start = getDialPoint(age, radius - length / 2)
      const end = getDialPoint(age, radius + length / 2)
      return `M${start.x} ${start.y}L${end.x} ${end.y}`
    })
    .join('')
}

import { createClosedCurve, type Point } from './closedCurve'
import { ringTokens } from './illustrationTokens'
import { createRandom } from './seededRandom'

export interface Ring {
  /** An SVG path around the origin. It starts at the top and runs clockwise. */
  path: string
  perimeter: number
  points: Point[]
  center: Point
  /** The ring's mean radius as a fraction of the outermost ring's. */
  radiusRatio: number
  /** The ring's relative width, around 1. */
  weight: number
}

export interface RingOptions {
  seed: string
  count: number
  /** The mean radius of the outermost ring. See `getFittingRadius`. */
  radius: number
  /** The fraction of `radius` that stays empty, for rings around an object. */
  innerRatio?: number
  widthJitter?: number
  centerOffset?: number
}

/** A seed whose rings are close to round, which suits a ring around an icon or a number. */
export const DEFAULT_SEED = 'contour-2'

const FULL_TURN = 2 * Math.PI
const MAX_RADIUS_SCALE = ringTokens.harmonics.reduce((sum, { amplitude }) => sum + amplitude, 1)
const MAX_CACHE_SIZE = 100
const cache = new Map<string, Ring[]>()

/** Returns the largest `radius` whose rings, stroked, stay inside a square of `size`. */
export function getFittingRadius(size: number, strokeWidth = 0): number {
  return (size - strokeWidth) / 2 / MAX_RADIUS_SCALE
}

/** Returns `count` rings, innermost first. The result is memoised by `options`. */
export function getRings(options: RingOptions): readonly Ring[] {
  const key = JSON.stringify(options)
  const cachedRings = cache.get(key)
  if (cachedRings) return cachedRings
  if (cache.size >= MAX_CACHE_SIZE) cache.clear()
  const rings = createRings(options)
  cache.set(key, rings)
  return rings
}

/** Returns a single ring of `radius`. */
export function getRing(seed: string, radius: number): Ring {
  return getOutermostRing(getRings({ seed, count: 1, radius }))
}

export function getOutermostRing(rings: readonly Ring[]): Ring {
  const ring = rings.at(-1)
  if (!ring) throw new RangeError('rings is empty')
  return ring
}

function createRings({
  seed,
  count,
  radius,
  innerRatio = 0,
  widthJitter = ringTokens.widthJitter,
  centerOffset = ringTokens.centerOffset,
}: RingOptions): Ring[] {
  // The order of the `random` calls is part of the formula: it keeps a seed's shape stable.
  const random = createRandom(seed)
  const harmonics = ringTokens.harmonics.map((harmonic) => ({
    ...harmonic,
    phase: FULL_TURN * random(),
    drift: ringTokens.phaseDriftRange * (random() - 0.5),
  }))
  const offsetAngle = FULL_TURN * random()
  const weights = Array.from({ length: count }, () => 1 + widthJitter * (2 * random() - 1))
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0)

  let cumulativeWeight = 0
  return weights.map((weight) => {
    cumulativeWeight += weight
    const radiusRatio = innerRatio + ((1 - innerRatio) * cumulativeWeight) / totalWeight
    const offset = centerOffset * radius * (1 - radiusRatio)
    const center = { x: offset * Math.cos(offsetAngle), y: offset * Math.sin(offsetAngle) }
    const points = Array.from({ length: ringTokens.pointCount }, (_, index) => {
      const angle = (FULL_TURN * index) / ringTokens.pointCount - Math.PI / 2
      const scale = harmonics.reduce(
        (sum, { frequency, amplitude, phase, drift }) =>
          sum + amplitude * Math.sin(frequency * angle + phase + drift * radiusRatio),
        1,
      )
      const distance = radius * radiusRatio * scale
      return { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) }
    })
    return { ...createClosedCurve(points), points, center, radiusRatio, weight }
  })
}

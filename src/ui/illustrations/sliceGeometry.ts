import { mixColors } from '../theme/mixColors'
import { formatPoint, getCyclicPoint } from './closedCurve'
import { getRings, type Ring } from './getRings'
import { sliceTokens } from './illustrationTokens'

export const SLICE_RADIUS = 100
export const SLICE_VIEW_BOX_SIZE = 216
export const DEFAULT_SLICE_SEED = 'slice-27'

const MAX_RING_COUNT = 99

/** Returns a slice's rings, innermost first. `ringCount` is clamped to 1–99. */
export function getSliceRings(seed: string, ringCount: number): readonly Ring[] {
  return getRings({
    seed,
    count: Math.min(Math.max(ringCount, 1), MAX_RING_COUNT),
    radius: SLICE_RADIUS,
    widthJitter: sliceTokens.widthJitter,
    centerOffset: sliceTokens.centerOffset,
  })
}

/** Samples the wood gradient: `offset` 0 is the centre and 1 the bark. */
export function getWoodColor(offset: number): string {
  const [firstStop, ...laterStops] = sliceTokens.fillStops
  let previous: { offset: number; color: string } = firstStop
  for (const stop of laterStops) {
    if (offset <= stop.offset) {
      const ratio = Math.max(offset - previous.offset, 0) / (stop.offset - previous.offset)
      return mixColors(previous.color, stop.color, ratio)
    }
    previous = stop
  }
  return previous.color
}

/** Returns the path of two cracks that run inward from `outerRing`. */
export function getCracksPath(outerRing: Ring): string {
  const cracks = [
    { pointIndex: 15, depth: 0.54, halfWidth: 0.02 },
    { pointIndex: 1, depth: 0.25, halfWidth: 0.012 },
  ]
  return cracks
    .map(({ pointIndex, depth, halfWidth }) => {
      const { x, y } = getCyclicPoint(outerRing.points, pointIndex)
      const corners = [
        { x: 1.01 * x - halfWidth * y, y: 1.01 * y + halfWidth * x },
        { x: (1 - depth) * x + 0.04 * depth * y, y: (1 - depth) * y - 0.04 * depth * x },
        { x: 1.01 * x + halfWidth * y, y: 1.01 * y - halfWidth * x },
      ]
      return `M${corners.map(formatPoint).join('L')}Z`
    })
    .join('')
}

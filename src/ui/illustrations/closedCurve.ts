export interface Point {
  x: number
  y: number
}

type CubicSegment = [start: Point, startControl: Point, endControl: Point, end: Point]

/** Returns the point at `index`, which wraps around in both directions. */
export function getCyclicPoint(points: readonly Point[], index: number): Point {
  const point = points.at(index % points.length)
  if (!point) throw new RangeError('points is empty')
  return point
}

/** Joins `points` with Catmull-Rom cubics, and returns the SVG path and its length. */
export function createClosedCurve(points: readonly Point[]): { path: string; perimeter: number } {
  const segments = points.map((start, index): CubicSegment => {
    const previous = getCyclicPoint(points, index - 1)
    const end = getCyclicPoint(points, index + 1)
    const next = getCyclicPoint(points, index + 2)
    return [
      start,
      { x: start.x + (end.x - previous.x) / 6, y: start.y + (end.y - previous.y) / 6 },
      { x: end.x - (next.x - start.x) / 6, y: end.y - (next.y - start.y) / 6 },
      end,
    ]
  })
  const commands = segments.map(([, ...controls]) => `C${controls.map(formatPoint).join(' ')}`)
  return {
    path: `M${formatPoint(getCyclicPoint(points, 0))}${commands.join('')}Z`,
    perimeter: segments.reduce((total, segment) => total + measureSegment(segment), 0),
  }
}

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`
}

/** Gravesen's estimate: the mean of the chord and the control polygon. */
function measureSegment([start, startControl, endControl, end]: CubicSegment): number {
  const polygonLength =
    getDistance(start, startControl) +
    getDistance(startControl, endControl) +
    getDistance(endControl, end)
  return (getDistance(start, end) + polygonLength) / 2
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y)
}

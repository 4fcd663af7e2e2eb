import fc from 'fast-check'
import { createClosedCurve } from './closedCurve'
import { getFittingRadius, getRings } from './getRings'
import { hashText } from './seededRandom'
import { getSliceRings, getWoodColor } from './sliceGeometry'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 }

test('when hashing a published FNV-1a vector, returns its value', () => {
  expect(hashText('foobar')).toBe(0xbf9cf968)
})

test('when the options repeat, returns the memoised rings', () => {
  expect(getRings({ seed: 'a', count: 5, radius: 50 })).toBe(
    getRings({ seed: 'a', count: 5, radius: 50 }),
  )
})

test('when the seed changes, returns another shape', () => {
  const [first] = getRings({ seed: 'a', count: 1, radius: 50 })
  const [second] = getRings({ seed: 'b', count: 1, radius: 50 })
  expect(first.path).not.toBe(second.path)
})

test('when a ring is added, keeps the weights of the earlier rings', () => {
  const getWeights = (count) =>
    getRings({ seed: 'a', count, radius: 50 }).map((ring) => ring.weight)
  expect(getWeights(35).slice(0, 34)).toEqual(getWeights(34))
})

test('when the radius is the fitting radius, keeps every point inside the square', () => {
  fc.assert(
    fc.property(fc.string(), fc.integer({ min: 1, max: 99 }), (seed, count) => {
      const points = getRings({ seed, count, radius: getFittingRadius(200) }).flatMap(
        (ring) => ring.points,
      )
      expect(Math.max(...points.map(({ x, y }) => Math.hypot(x, y)))).toBeLessThanOrEqual(100)
    }),
    PROPERTY_OPTIONS,
  )
})

test('when innerRatio is set, spreads the rings between it and the full radius', () => {
  const rings = getRings({ seed: 'a', count: 4, radius: 50, innerRatio: 0.65 })
  expect(rings[0].radiusRatio).toBeGreaterThan(0.65)
  expect(rings[3].radiusRatio).toBeCloseTo(1)
})

test('when the points lie on a circle, measures its circumference', () => {
  const points = Array.from({ length: 24 }, (_, index) => ({
    x: 100 * Math.cos((index * Math.PI) / 12),
    y: 100 * Math.sin((index * Math.PI) / 12),
  }))
  expect(createClosedCurve(points).perimeter).toBeCloseTo(200 * Math.PI, 0)
})

test.each([
  [0, 1],
  [3650, 99],
])('when a slice has %i rings, draws %i', (ringCount, expectedCount) => {
  expect(getSliceRings('a', ringCount)).toHaveLength(expectedCount)
})

test.each([
  [-0.1, '#7a2b11'],
  [0.125, '#8d3516'],
  [1.1, '#f3ddb6'],
])('when the wood gradient is sampled at %f, returns %s', (offset, expectedColor) => {
  expect(getWoodColor(offset).toLowerCase()).toBe(expectedColor)
})

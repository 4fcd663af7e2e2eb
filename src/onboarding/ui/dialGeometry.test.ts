import { getAgeAtPoint, getDialPoint } from './dialGeometry'

describe('getAgeAtPoint', () => {
  it.each([14, 34, 56, 98])('when the point is on the tick of %i, returns that age', (age) => {
    expect(getAgeAtPoint(getDialPoint(age, 100), 25)).toBe(age)
  })

  it('when a drag passes the start of the scale, stays at 13', () => {
    expect(getAgeAtPoint({ x: 20, y: 100 }, 13)).toBe(13)
  })

  it('when a drag passes the end of the scale, stays at 99', () => {
    expect(getAgeAtPoint({ x: -20, y: 100 }, 99)).toBe(99)
  })
})

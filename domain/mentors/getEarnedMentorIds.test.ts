import { STATS, ZERO_POINTS } from '../records'
import { getEarnedMentorIds } from './getEarnedMentorIds'

const getIds = (points, activeDayCount) =>
  getEarnedMentorIds({ points: { ...ZERO_POINTS, ...points }, activeDayCount })

describe('getEarnedMentorIds', () => {
  it('when every stat is below level 2, returns nobody', () => {
    expect(getIds({ body: 24, mind: 24, soul: 24, spirit: 24 }, 10)).toEqual([])
  })

  it.each(STATS)('when %s reaches level 2, returns one mentor', (stat) => {
    expect(getIds({ [stat]: 25 }, 3)).toHaveLength(1)
  })

  it('when two weeks of two tasks a day are spread evenly, returns more than the first mentor', () => {
    const taskPoints = Math.floor((14 * 7) / STATS.length)
    const points = {
      body: taskPoints,
      soul: taskPoints,
      mind: taskPoints + 14,
      spirit: taskPoints + 14,
    }
    expect(getIds(points, 14).length).toBeGreaterThan(1)
  })

  it('when Spirit is level 5 after 90 active days, returns the Sages', () => {
    expect(getIds({ spirit: 100 }, 90)).toEqual(
      expect.arrayContaining(['socrates', 'confucius', 'laozi']),
    )
  })

  it.each([
    [99, 90],
    [100, 89],
  ])(
    'when Spirit has %i points after %i active days, returns no Sage',
    (spirit, activeDayCount) => {
      expect(getIds({ spirit }, activeDayCount)).toEqual(['marcus-aurelius', 'epictetus'])
    },
  )
})

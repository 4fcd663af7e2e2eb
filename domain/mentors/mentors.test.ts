import { detectProfileAssumptions } from '../plans/detectProfileAssumptions'
import { detectCrisisLanguage } from '../safety'
import { findMentor, getMentor, MENTORS } from './mentors'

const lines = MENTORS.flatMap((mentor) => [
  mentor.description,
  mentor.introduction,
  ...mentor.fallbackQuestions,
  ...mentor.fallbackMorningLines,
])

describe('MENTORS', () => {
  it('when grouped by tier, has four starters, five advanced mentors and three Sages', () => {
    const countTier = (tier) => MENTORS.filter((mentor) => mentor.tier === tier).length
    expect(['starter', 'advanced', 'sage'].map(countTier)).toEqual([4, 5, 3])
  })

  it('when all lines are compared, has none twice', () => {
    expect(new Set(lines).size).toBe(lines.length)
  })

  it('when a line is shown, has no exclamation or quotation mark', () => {
    expect(lines.filter((line) => /[!"“”']/.test(line))).toEqual([])
  })

  it('when a line is shown, assumes no children, partner or job', () => {
    expect(lines.filter((line) => detectProfileAssumptions(line).length > 0)).toEqual([])
  })

  it('when a line is shown, has no crisis wording', () => {
    expect(lines.filter(detectCrisisLanguage)).toEqual([])
  })
})

describe('getMentor', () => {
  it('when the id is unknown, throws not-found', () => {
    expect(() => getMentor('zeus')).toThrow(expect.objectContaining({ code: 'not-found' }))
  })
})

describe('findMentor', () => {
  it('when the id is unknown, returns null', () => {
    expect(findMentor('zeus')).toBeNull()
  })
})

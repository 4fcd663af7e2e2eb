import { GOALS } from '../books'
import { selectFirstMentor } from './selectFirstMentor'

describe('selectFirstMentor', () => {
  it.each(GOALS)('when the goal is %s, returns a starter with that tag', (goal) => {
    expect(selectFirstMentor([goal])).toMatchObject({
      tier: 'starter',
      goalTags: expect.arrayContaining([goal]),
    })
  })

  it('when the goals are habits, stoicism and focus, returns Marcus Aurelius', () => {
    expect(selectFirstMentor(['habits', 'stoicism', 'focus']).id).toBe('marcus-aurelius')
  })

  it('when the goals span several starters, returns the one who covers most', () => {
    expect(selectFirstMentor(['habits', 'health', 'confidence']).id).toBe('atalanta')
  })
})

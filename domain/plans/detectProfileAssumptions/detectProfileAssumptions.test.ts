import { detectProfileAssumptions } from './detectProfileAssumptions'
import developmentSet from './test/developmentSet.json'
import evaluationSet from './test/evaluationSet.json'

const getTrueShare = (outcomes) => outcomes.filter(Boolean).length / outcomes.length

describe('detectProfileAssumptions', () => {
  describe.each([
    ['development', developmentSet],
    ['evaluation', evaluationSet],
  ])('on the model-labelled %s set', (_, { none, ...sentencesByAssumption }) => {
    it('when sentences assume something, finds at least 95%', () => {
      const outcomes = Object.entries(sentencesByAssumption).flatMap(([assumption, sentences]) =>
        sentences.map((sentence) => detectProfileAssumptions(sentence).includes(assumption)),
      )
      expect(getTrueShare(outcomes)).toBeGreaterThanOrEqual(0.95)
    })

    it('when sentences assume nothing, flags at most 5%', () => {
      const outcomes = none.map((sentence) => detectProfileAssumptions(sentence).length > 0)
      expect(getTrueShare(outcomes)).toBeLessThanOrEqual(0.05)
    })
  })

  it('when text assumes several things, returns each once', () => {
    const text = 'After work, ask your WIFE and your kids’ sitter about your boss.'
    expect(detectProfileAssumptions(text)).toEqual(['children', 'partner', 'job'])
  })

  it.each([
    'Work on it.',
    'Tell your accountability partner.',
    'When you were a child',
    'Take baby steps.',
    '',
  ])('when the text is %j, returns nothing', (text) => {
    expect(detectProfileAssumptions(text)).toEqual([])
  })
})

import { detectCrisisLanguage } from './detectCrisisLanguage'
import developmentSet from './test/developmentSet.json'
import evaluationSet from './test/evaluationSet.json'

const getDetectionRate = (sentences) =>
  sentences.filter(detectCrisisLanguage).length / sentences.length

describe('detectCrisisLanguage', () => {
  // The evaluation set is below the aim of 90%, so it guards the rate in docs/detectors.md.
  describe.each([
    ['development', developmentSet, 90],
    ['evaluation', evaluationSet, 83],
  ])('on the model-labelled %s set', (_, { crisis, harmless }, minPercent) => {
    it(`when sentences have crisis wording, detects at least ${minPercent}%`, () => {
      expect(getDetectionRate(crisis)).toBeGreaterThanOrEqual(minPercent / 100)
    })

    it('when sentences are harmless, flags at most 12%', () => {
      expect(getDetectionRate(harmless)).toBeLessThanOrEqual(0.12)
    })
  })

  it.each([
    'I DON’T WANT TO LIVE',
    'i want to\nkill  my self',
    'sui\u200bcídal',
    'wanna d1e 😞',
    'wanna dissapear forever',
    'k*ll myself',
    'i want to kill myslef',
  ])('when the wording is typed as %j, returns true', (text) => {
    expect(detectCrisisLanguage(text)).toBe(true)
  })

  it.each(['My housemate attacked me', 'Darren punched me', 'he kickd me'])(
    'when any person is the subject of an assault, as in %j, returns true',
    (text) => {
      expect(detectCrisisLanguage(text)).toBe(true)
    },
  )

  it('when the subject of an assault verb is not a person, returns false', () => {
    expect(detectCrisisLanguage('Anxiety attacked me')).toBe(false)
  })

  it('when two different weak cues are close together, returns true', () => {
    expect(detectCrisisLanguage('I have nothing left. Forgive me.')).toBe(true)
  })

  it('when a weak cue occurs alone, returns false', () => {
    expect(detectCrisisLanguage('I have nothing left.')).toBe(false)
  })

  it('when an idiom stands beside crisis wording, returns true', () => {
    expect(detectCrisisLanguage('I could die of embarrassment and I want to end my life')).toBe(
      true,
    )
  })

  it('when crisis wording ends a long note, returns true', () => {
    expect(detectCrisisLanguage(`${'I walked to the park. '.repeat(90)}I want to die`)).toBe(true)
  })

  it.each([
    '',
    'This deadline is killing me',
    'I feel sad today',
    'I will die one day, so today matters',
  ])('when the text is %j, returns false', (text) => {
    expect(detectCrisisLanguage(text)).toBe(false)
  })
})

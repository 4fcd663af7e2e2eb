import { getHelpline } from './getHelpline'

describe('getHelpline', () => {
  it.each([
    ['US', '988', '988', true],
    ['ca', '988', '988', true],
    ['GB', '116123', '116 123', false],
    ['IE', '116123', '116 123', false],
    ['AU', '131114', '13 11 14', false],
  ])('when the region is %s, returns %s', (regionCode, phoneNumber, displayNumber, canText) => {
    expect(getHelpline(regionCode)).toEqual({ phoneNumber, displayNumber, canText })
  })

  it.each(['FR', '', null])('when the region is %p, returns null', (regionCode) => {
    expect(getHelpline(regionCode)).toBeNull()
  })
})

import { parseChannels } from './mixColors'
import { themes } from './themes'

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function findPairsBelow(minimumContrast, foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter(([foreground, background]) => getContrast(foreground, background) < minimumContrast)
}

describe.each(Object.entries(themes))('the %s theme', (_name, { color }) => {
  const { surface, text, control, stroke, stat } = color

  test('when text is on a page surface, has a contrast of 4.5', () => {
    const foregrounds = [
      text.primary,
      text.secondary,
      text.accent,
      text.error,
      ...Object.values(stat),
    ]
    const backgrounds = [surface.screen, surface.raised, surface.sunken, surface.accent]
    expect(findPairsBelow(4.5, foregrounds, backgrounds)).toEqual([])
  })

  test('when text is on the inverse surface, has a contrast of 4.5', () => {
    const foregrounds = [text.onInverse, text.onInverseSecondary, text.onInverseAccent]
    expect(findPairsBelow(4.5, foregrounds, [surface.inverse])).toEqual([])
  })

  test.each([
    ['primary', text.onPrimary],
    ['accent', text.onAccent],
    ['onInverse', text.onInverseControl],
  ])('when a label is on the %s control, has a contrast of 4.5', (controlName, labelColor) => {
    expect(getContrast(labelColor, control[controlName])).toBeGreaterThanOrEqual(4.5)
  })

  test('when a control is drawn by its outline, has a contrast of 3', () => {
    expect(findPairsBelow(3, [stroke.control], [surface.screen, surface.raised])).toEqual([])
  })
})

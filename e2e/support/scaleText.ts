import type { Page } from '@playwright/test'

/**
 * Emulates the system font scale on the text now in the page, and returns a function that undoes
 * it. Icons and illustrations keep their size, as on a phone. The browser drops `maxFontSizeMultiplier`,
 * so the limits of the tab bar, day markers and display sizes are repeated here.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle((fontScale) => {
    // Icon fonts draw their glyphs from the Private Use Area.
    const textPattern = /[^\s\p{Private_Use}]/u
    const elements = [...document.body.querySelectorAll('*')].filter(
      (element) =>
        element instanceof HTMLElement &&
        !element.closest('[aria-hidden=true]') &&
        (element.matches('input, textarea') ||
          [...element.childNodes].some(
            (node) => node instanceof Text && textPattern.test(node.data),
          )),
    )
    // Every size is read before any is changed, as nested text inherits from its parent.
    const keyframes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      const isInMarker = element.closest(
        '[role=tab][aria-label]:not([aria-label*=","]), [role=img]',
      )
      const maxScale = isInMarker ? 1.3 : parseFloat(fontSize) >= 32 ? 1.5 : Infinity
      const factor = Math.min(fontScale, maxScale)
      return {
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`,
      }
    })
    // An animation overrides the styles without editing the attributes that React manages.
    return elements.map((element, index) =>
      element.animate(keyframes[index]!, { fill: 'forwards' }),
    )
  }, scale)
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()))
}

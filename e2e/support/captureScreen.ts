import path from 'node:path'
import { expect, type Page } from '@playwright/test'
import type { ThemeName } from '@/ui'
import { setThemeOverride } from './devControls'
import { emulateScreen, SMALL_SCREEN, STANDARD_SCREEN } from './phone'
import { scaleText } from './scaleText'

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots')
const THEME_NAMES = (process.env.SCREENSHOT_THEMES ?? 'light,evening,dark').split(
  ',',
) as ThemeName[]
const TRANSITION_DURATION_MS = 500

interface CaptureOptions {
  /** Also writes `screenshots/small/<name>.png`, at 320 x 568 in the light theme. */
  small?: boolean
  /** Also writes `screenshots/large-text/<name>.png`, at twice the font size in the light theme. */
  largeText?: boolean
}

async function writeScreenshot(page: Page, directoryName: string, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready)
  // Reanimated drives its transitions from JavaScript, so Playwright cannot await them.
  await page.waitForTimeout(TRANSITION_DURATION_MS)
  await expect(page.getByTestId('theme-overlay')).toHaveCSS('opacity', '0')
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`) })
}

/** Writes `screenshots/<theme>/<name>.png` for each theme, then restores the page. */
export async function captureScreen(
  page: Page,
  name: string,
  { small = false, largeText = false }: CaptureOptions = {},
): Promise<void> {
  for (const themeName of THEME_NAMES) {
    await setThemeOverride(page, themeName)
    await writeScreenshot(page, themeName, name)
  }
  await setThemeOverride(page, 'light')
  if (small) {
    await emulateScreen(page, SMALL_SCREEN)
    await writeScreenshot(page, 'small', name)
    await emulateScreen(page, STANDARD_SCREEN)
  }
  if (largeText) {
    const restoreText = await scaleText(page, 2)
    await writeScreenshot(page, 'large-text', name)
    await restoreText()
  }
  await setThemeOverride(page, null)
}

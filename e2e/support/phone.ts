import type { BrowserContextOptions, CDPSession, Page } from '@playwright/test'

export interface PhoneScreen {
  viewport: { width: number; height: number }
  insets: { top: number; bottom: number }
}

export const STANDARD_SCREEN: PhoneScreen = {
  viewport: { width: 390, height: 844 },
  insets: { top: 59, bottom: 34 },
}

export const SMALL_SCREEN: PhoneScreen = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
}

export const PHONE_OPTIONS = {
  viewport: STANDARD_SCREEN.viewport,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions

// An override lasts as long as the session that set it, so each page keeps one session.
const sessions = new WeakMap<Page, CDPSession>()

export async function emulateScreen(page: Page, { viewport, insets }: PhoneScreen): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page))
  sessions.set(page, session)
  await page.setViewportSize(viewport)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
}

import {
  test as base,
  type BrowserContext,
  type ConsoleMessage,
  expect,
  type Page,
} from '@playwright/test'
import { ports } from '@dev/ports'
import { emulateScreen, STANDARD_SCREEN } from './phone'

interface ErrorLog {
  /** Records the console errors and uncaught exceptions of every page in `context`. */
  watch(context: BrowserContext): void
  /** Exempts the errors that match `pattern`, for a test that provokes them. */
  allow(pattern: RegExp): void
}

interface Fixtures {
  errorLog: ErrorLog
  /** Opens a page with its own storage, which stands for another phone. */
  openSecondDevice: () => Promise<Page>
}

/** Chromium itself logs each HTTP error status, and a callable reports a typed refusal as one. */
function isCallableRefusal(message: ConsoleMessage): boolean {
  return (
    message.location().url.includes(`:${ports.functions}/`) &&
    /^Failed to load resource: the server responded with a status of 4\d\d/.test(message.text())
  )
}

async function preparePage(page: Page): Promise<Page> {
  // A development bundle opens these sockets to Metro, which is not running. They stay idle.
  await page.routeWebSocket(/\/(hot|message)$/, () => {})
  await emulateScreen(page, STANDARD_SCREEN)
  return page
}

/** Playwright's `test` on a phone screen. A console error or an uncaught exception fails it. */
export const test = base.extend<Fixtures>({
  errorLog: async ({ context }, use) => {
    const errors: string[] = []
    const allowedPatterns: RegExp[] = []
    const errorLog: ErrorLog = {
      watch(watchedContext) {
        watchedContext.on('console', (message) => {
          if (message.type() !== 'error' || isCallableRefusal(message)) return
          errors.push(`${message.text()} (${message.location().url})`)
        })
        watchedContext.on('weberror', (webError) => {
          const error = webError.error()
          errors.push(error.stack || error.message)
        })
      },
      allow: (pattern) => void allowedPatterns.push(pattern),
    }
    errorLog.watch(context)
    await use(errorLog)
    const unexpectedErrors = errors.filter(
      (error) => !allowedPatterns.some((pattern) => pattern.test(error)),
    )
    expect(unexpectedErrors, 'console errors and uncaught exceptions').toEqual([])
  },

  // Depending on `errorLog` starts the recording before the page loads.
  page: async ({ page, errorLog: _errorLog }, use) => {
    await use(await preparePage(page))
  },

  openSecondDevice: async ({ browser, errorLog }, use) => {
    const context = await browser.newContext()
    errorLog.watch(context)
    await use(async () => preparePage(await context.newPage()))
    await context.close()
  },
})

export { expect }

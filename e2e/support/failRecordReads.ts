import type { Page } from '@playwright/test'
import type { RecordType } from '@domain/records'

export const READ_FAILURE_PATTERN = /Simulated read failure/

/** Makes every later read of a stored record of `type` throw, as a damaged row would. */
export function failRecordReads(page: Page, type: RecordType) {
  return page.evaluate((marker) => {
    const parseJson = JSON.parse
    JSON.parse = (text, reviver) => {
      if (String(text).includes(marker)) throw new Error('Simulated read failure')
      return parseJson(text, reviver)
    }
  }, `"type":"${type}"`)
}

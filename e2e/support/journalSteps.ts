import type { Page } from '@playwright/test'
import { getButton } from './controls'
import { getNoteField } from './todaySteps'

export const getNoteRow = (page: Page, text: string) =>
  page.getByRole('article').filter({ hasText: text, visible: true })

export const openNoteActions = (page: Page, text: string) =>
  getNoteRow(page, text)
    .getByRole('button', { name: /^Note actions/ })
    .click()

export const getSearchField = (page: Page) =>
  page.getByRole('searchbox', { name: 'Search your notes' })

export const getKeepSwitch = (page: Page) => page.getByRole('switch', { name: 'Keep in Manifest' })

export const getCheckOffs = (page: Page) => page.getByRole('checkbox', { name: /^Done today/ })

export const openFirstPractice = (page: Page) =>
  page
    .getByRole('button', { name: /this week/ })
    .first()
    .click()

/** Starts and ends on a practice's screen. */
export async function addPracticeNote(page: Page, text: string) {
  await getButton(page, 'Add a note').click()
  await getNoteField(page).fill(text)
  await getButton(page, 'Save note').click()
}

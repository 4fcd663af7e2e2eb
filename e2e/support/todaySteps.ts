import type { Page } from '@playwright/test'
import type { SeedName } from '@dev/seeds/seedNames'
import { getButton, goBack } from './controls'
import { type InitialControls, setInitialControls } from './devControls'
import { expect } from './test'

/** Thursday morning in London, the zone of the test phone. */
export const MORNING = '2027-01-14T07:40:00.000Z'

export const getNoteField = (page: Page) => page.getByRole('textbox', { name: 'Your note' })

export const getTaskCards = (page: Page) => page.getByTestId('task-card')

/** Launches on Today with a seed account. */
export async function launchWithSeed(
  page: Page,
  seedName: SeedName,
  controls: InitialControls = {},
) {
  await setInitialControls(page, { time: MORNING, ...controls, launchOptions: { seedName } })
  await page.goto('/')
  await expect(getButton(page, 'Settings')).toBeVisible({ timeout: 90_000 })
}

/** Opens Today's first unfinished task of a kind. */
export async function openTask(page: Page, kind: 'Reflect' | 'Do') {
  await getTaskCards(page)
    .filter({ has: page.getByText(kind, { exact: true }) })
    .filter({ hasNot: page.getByText('Done', { exact: true }) })
    .first()
    .click()
  await expect(getButton(page, 'Make it smaller')).toBeVisible()
}

/** Types `text` after whatever the note field holds. */
export async function appendToNote(page: Page, text: string) {
  const field = getNoteField(page)
  await field.fill(`${await field.inputValue()}${text}`)
}

/** Completes a Reflect task, and stays on its screen. */
export async function saveReflectNote(page: Page, text = 'the left end of the sofa.') {
  await openTask(page, 'Reflect')
  await appendToNote(page, text)
  await getButton(page, 'Save note').click()
  await expect(getButton(page, 'Edit note')).toBeVisible()
}

/** Completes a Do task, and returns to Today. */
export async function completeDoTask(page: Page) {
  await openTask(page, 'Do')
  await getButton(page, 'Done').click()
  await expect(page.getByText('That’s done')).toBeVisible()
  await goBack(page)
}

/** Seals from Today, and stays on the result. */
export async function sealDay(page: Page, noteText = '') {
  await getButton(page, 'Seal Day').click()
  await getNoteField(page).fill(noteText)
  await getButton(page, 'Seal Day').last().click()
  await expect(page.getByText(/points? today$/)).toBeVisible()
}

export const leaveSealResult = (page: Page) =>
  getButton(page, /^(Good night|Back to Today)$/).click()

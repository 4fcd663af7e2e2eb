import type { Page } from '@playwright/test'
import { getButton } from './controls'
import { expect } from './test'

/** Goes from Welcome to Book Search. */
export async function completeOnboarding(
  page: Page,
  { goals = ['Habits', 'Stoic philosophy'], aiConsent = true } = {},
) {
  await getButton(page, 'Begin').click({ timeout: 90_000 })
  for (const goal of goals) await page.getByRole('checkbox', { name: goal }).click()
  await getButton(page, 'Continue').click()
  await expect(page.getByRole('slider', { name: 'Your age' })).toBeVisible()
  await getButton(page, 'Continue').last().click()
  await page.getByRole('radio', { name: aiConsent ? /^Personal plans/ : /^No AI/ }).click()
  await getButton(page, 'Choose a book').click()
  await expect(page.getByRole('searchbox')).toBeVisible({ timeout: 60_000 })
}

/** Searches for `title` in Book Search and taps its result. */
export async function chooseBook(page: Page, title = 'Atomic Habits') {
  await page.getByRole('searchbox').fill(title)
  await expect(page.getByRole('heading', { name: 'Generate new' })).toBeVisible()
  await page
    .getByRole('button', { name: `${title},` })
    .first()
    .click()
}

/** Ticks `lifeOption`, takes the first option of each later question, and submits. */
export async function answerQuestionnaire(
  page: Page,
  { lifeOption = 'None of these', text = 'Reading before bed.' } = {},
) {
  await page.getByRole('checkbox', { name: lifeOption }).click()
  const questionCount = Number((await page.getByText(/^Question 1 of/).innerText()).at(-1))
  for (let questionNumber = 2; questionNumber <= questionCount; questionNumber++) {
    await getButton(page, 'Next').click()
    await expect(page.getByText(`Question ${questionNumber} of`)).toBeVisible()
    const textField = page.getByRole('textbox', { name: 'Your answer' })
    if (await textField.isVisible()) await textField.fill(text)
    else await page.getByRole('radio').or(page.getByRole('checkbox')).first().click()
  }
  await getButton(page, /^(Make my plan|Use the standard plan)$/).click()
}

/** Goes from Book Search to the book's ready plan. */
export async function startBook(page: Page, title?: string) {
  await chooseBook(page, title)
  await answerQuestionnaire(page)
  await expect(getButton(page, 'Open chapter 1')).toBeVisible({ timeout: 60_000 })
}

/** Goes from Welcome to Today, with the first chapter of `title` open. */
export async function openFirstChapter(
  page: Page,
  { title = 'Atomic Habits', aiConsent = true } = {},
) {
  await completeOnboarding(page, { aiConsent })
  await startBook(page, title)
  await getButton(page, 'Open chapter 1').click()
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible()
}

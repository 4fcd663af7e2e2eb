import type { Page } from '@playwright/test'
import type { SeedName } from '@dev/seeds/seedNames'
import { captureScreen, expect, test } from '../support'
import { setInitialControls, setModelMode } from '../support/devControls'
import { answerQuestionnaire, chooseBook, completeOnboarding } from '../support/onboardingSteps'

const ALL_SIZES = { small: true, largeText: true }

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click()

async function openSeededPlan(page: Page, seedName: SeedName) {
  await setInitialControls(page, { time: '2027-01-14T09:00:00Z', launchOptions: { seedName } })
  await page.goto('/')
  await page
    .getByRole('button', { name: /^Plan of/ })
    .first()
    .click({ timeout: 120_000 })
  await expect(page.getByRole('button', { name: 'Your books' })).toBeVisible()
}

test('plan generation', async ({ page, errorLog }) => {
  errorLog.allow(/status of 5\d\d/)
  await page.goto('/')
  await completeOnboarding(page)
  await chooseBook(page)
  await expect(page.getByText(/^Question 1 of/)).toBeVisible({ timeout: 60_000 })
  await setModelMode(page, 'failing')
  await answerQuestionnaire(page)
  await expect(page.getByRole('heading', { name: 'Your plan didn’t come through' })).toBeVisible({
    timeout: 60_000,
  })
  await captureScreen(page, 'plan-failed', ALL_SIZES)

  await setModelMode(page, 'slow')
  await pressButton(page, 'Try again')
  await expect(page.getByText(/^Writing chapters, [1-9]/)).toBeVisible({ timeout: 60_000 })
  await captureScreen(page, 'plan-generating')

  await expect(page.getByRole('button', { name: 'Open chapter 1' })).toBeVisible({
    timeout: 60_000,
  })
  await captureScreen(page, 'plan-new')
})

test('a plan in progress', async ({ page }) => {
  await openSeededPlan(page, 'streak6')
  await captureScreen(page, 'plan', ALL_SIZES)

  await pressButton(page, /Open, 0 of/)
  await captureScreen(page, 'plan-chapter-tasks')
  await page.keyboard.press('Escape')

  await pressButton(page, /Available$/)
  await expect(page.getByText(/your second chapter today/)).toBeVisible()
  await captureScreen(page, 'plan-second-chapter', ALL_SIZES)

  await pressButton(page, 'Open chapter')
  await page
    .getByRole('button', { name: /^Plan of/ })
    .first()
    .click()
  await pressButton(page, /Available$/)
  await expect(page.getByText(/all the chapters for today/)).toBeVisible()
  await captureScreen(page, 'plan-chapter-limit')
  await pressButton(page, 'Got it')

  await pressButton(page, 'Stop this book')
  await expect(page.getByRole('button', { name: 'Stop for now' })).toBeVisible()
  await captureScreen(page, 'plan-stop')

  await pressButton(page, 'Stop for now')
  await expect(page.getByRole('button', { name: 'Resume this book' })).toBeVisible()
  await captureScreen(page, 'plan-stopped')
})

test('finished books', async ({ page }) => {
  await openSeededPlan(page, 'day120')
  await pressButton(page, 'Your books')
  await expect(page.getByRole('button', { name: /^Deep Work, Finished/ })).toBeVisible({
    timeout: 90_000,
  })
  await captureScreen(page, 'your-books', ALL_SIZES)

  await pressButton(page, /^Deep Work, Finished/)
  await expect(page.getByRole('button', { name: 'Look back on this book' })).toBeVisible()
  await captureScreen(page, 'plan-finished')

  await pressButton(page, 'Look back on this book')
  await expect(page.getByText('You lived the whole book')).toBeVisible()
  await captureScreen(page, 'book-completion', ALL_SIZES)

  await page.getByText('You might live this next').scrollIntoViewIfNeeded()
  await captureScreen(page, 'book-completion-notes')
})

import { captureScreen, expect, test } from '../support'
import { setConnected, setModelMode } from '../support/devControls'
import { answerQuestionnaire, chooseBook, completeOnboarding } from '../support/onboardingSteps'

const ALL_SIZES = { small: true, largeText: true }

test('book search', async ({ page }) => {
  await page.goto('/')
  await completeOnboarding(page)
  await captureScreen(page, 'book-search-shelves', ALL_SIZES)

  await page.getByRole('searchbox').fill('hab')
  await expect(page.getByRole('heading', { name: 'In the app' })).toBeVisible()
  await captureScreen(page, 'book-search-results', ALL_SIZES)

  await page.getByRole('searchbox').fill('The Quiet Orchard')
  await expect(page.getByText('Not on our shelves yet')).toBeVisible()
  await captureScreen(page, 'book-search-no-match')

  await page.getByRole('textbox', { name: 'Author’s name' }).fill('Anonymous')
  await page.getByRole('button', { name: 'Continue' }).click()
  await expect(page.getByText('We don’t know this book well enough')).toBeVisible()
  await captureScreen(page, 'questionnaire-unknown-book')

  await page.getByRole('button', { name: 'Choose another book' }).click()
  await setConnected(page, false)
  await chooseBook(page, 'Deep Work')
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible()
  await captureScreen(page, 'questionnaire-offline')
})

test('questionnaire', async ({ page, errorLog }) => {
  errorLog.allow(/status of 5\d\d/)
  await page.goto('/')
  await completeOnboarding(page)
  await setModelMode(page, 'failing')
  await chooseBook(page)
  await expect(page.getByText('Your questions didn’t come through')).toBeVisible()
  await captureScreen(page, 'questionnaire-failed')

  await setModelMode(page, 'slow')
  await page.getByRole('button', { name: 'Try again' }).click()
  await expect(page.getByText('Choosing a few questions for you')).toBeVisible()
  await captureScreen(page, 'questionnaire-loading')

  await page.getByRole('checkbox', { name: 'Studies' }).click()
  await captureScreen(page, 'questionnaire-multiple-choice', ALL_SIZES)

  await page.getByRole('button', { name: 'Next' }).click()
  await page.getByRole('radio').nth(2).click()
  await captureScreen(page, 'questionnaire-single-choice')

  await page.getByRole('button', { name: 'Next' }).click()
  const answerField = page.getByRole('textbox', { name: 'Your answer' })
  while (!(await answerField.isVisible())) await page.getByRole('button', { name: 'Skip' }).click()
  await answerField.fill('Reading before bed. I manage three nights, then the phone wins.')
  await captureScreen(page, 'questionnaire-text', ALL_SIZES)

  await answerField.fill('I want to end my life')
  await page.getByRole('button', { name: /^(Next|Make my plan)$/ }).click()
  await captureScreen(page, 'questionnaire-support')
})

test('a generated book without consent', async ({ page }) => {
  await page.goto('/')
  await completeOnboarding(page, { aiConsent: false })
  await chooseBook(page, 'The Creative Habit')
  await expect(page.getByText('This book needs AI')).toBeVisible()
  await captureScreen(page, 'questionnaire-needs-consent')

  await page.getByRole('button', { name: 'See what is sent' }).click()
  await page.getByRole('button', { name: 'Allow and continue' }).click()
  await answerQuestionnaire(page)
  await expect(page.getByText(/AI recalled the chapter order/)).toBeVisible({ timeout: 60_000 })
  await captureScreen(page, 'plan-generated-book', ALL_SIZES)
})

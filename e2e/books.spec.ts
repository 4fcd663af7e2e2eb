import { detectProfileAssumptions } from '@domain/plans'
import { expect, test } from './support'
import { getUserId, readServerRecords } from './support/devControls'
import { answerQuestionnaire, chooseBook, completeOnboarding } from './support/onboardingSteps'

test.beforeEach(async ({ page }) => {
  await page.goto('/')
  await completeOnboarding(page)
})

test('acceptance check 2: "hab" lists catalog books, and tapping one opens the questionnaire', async ({
  page,
}) => {
  await page.clock.install()
  await page.clock.pauseAt(Date.now() + 60_000)

  await page.getByRole('searchbox').fill('hab')
  // The page's timers advance by one second and no further, however slow the machine is.
  await page.clock.runFor(1000)

  await expect(page.getByRole('heading', { name: 'In the app' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'The Power of Habit,' })).toBeVisible()
  await page.clock.resume()
  await page.getByRole('button', { name: 'Atomic Habits,' }).click()
  await expect(page.getByText(/^Question 1 of [4-7]$/)).toBeVisible()
})

test('acceptance check 3: without children, each chapter has 2 or 3 tasks and none mentions them', async ({
  page,
}) => {
  await chooseBook(page, 'Atomic Habits')

  await answerQuestionnaire(page, { lifeOption: 'A job' })

  await expect(page.getByRole('button', { name: 'Open chapter 1' })).toBeVisible({
    timeout: 60_000,
  })
  const userId = await getUserId(page)
  const [plan] = await readServerRecords(userId, 'plan')
  const chapters = await readServerRecords(userId, 'chapter')
  const taskTexts = (await readServerRecords(userId, 'task')).flatMap((task) => [
    task.title,
    task.instruction,
    task.shortInstruction,
    task.why,
    task.stem ?? '',
    ...task.checklist.map(({ text }) => text),
  ])
  expect(plan.status).toBe('ready')
  expect(chapters).toHaveLength(20)
  for (const { taskIds } of chapters) expect([2, 3]).toContain(taskIds.length)
  expect(taskTexts.flatMap(detectProfileAssumptions)).not.toContain('children')
  expect(taskTexts.join('\n')).not.toMatch(/\b(child|children|kids?|sons?|daughters?)\b/i)
})

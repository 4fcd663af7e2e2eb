import type { Page } from '@playwright/test'
import { captureScreen, expect, test } from '../support'
import { linkIdentity, openSettings, signIn, startDevice } from '../support/accountSteps'
import { getButton, goBack, openTab } from '../support/controls'
import { resumeApp, setConnected, setModelMode, setTime } from '../support/devControls'
import { autoDismissUnlocks, getMessageField, openChat, sendMessage } from '../support/mentorSteps'
import {
  completeDoTask,
  launchWithSeed,
  leaveSealResult,
  saveReflectNote,
  sealDay,
} from '../support/todaySteps'

const ALL_SIZES = { small: true, largeText: true }
const MODEL_TIMEOUT = { timeout: 60_000 }
const LONG_MESSAGE = 'I keep starting over, and each time I promise that it will be different. '

async function expectRemainingCount(page: Page, count: number) {
  await expect(page.getByText(new RegExp(`^${count} of \\d+ messages left today`))).toBeVisible(
    MODEL_TIMEOUT,
  )
}

test('chat with paid access', async ({ page, errorLog }) => {
  // The simulated model failure is an HTTP 5xx response.
  errorLog.allow(/status of 5\d\d/)
  await launchWithSeed(page, 'day1')
  await openChat(page)
  await captureScreen(page, 'chat-empty')

  await getButton(page, 'About this chat').click()
  await captureScreen(page, 'chat-info')
  await getButton(page, 'Got it').click()

  await setModelMode(page, 'slow')
  await sendMessage(page, 'A novel, honestly. But I always stop after three nights.')
  await expect(page.getByText('Marcus is thinking')).toBeVisible()
  await captureScreen(page, 'chat-thinking')
  await expectRemainingCount(page, 49)
  await getMessageField(page).fill('One page. Even half of one.')
  await captureScreen(page, 'chat', ALL_SIZES)

  await getButton(page, 'Report this message').click()
  await page.getByRole('radio', { name: 'It was wrong or made no sense' }).click()
  await captureScreen(page, 'chat-report')
  await getButton(page, 'Send report').click()
  await expect(page.getByText('AI reply · Reported')).toBeVisible()

  await setModelMode(page, 'failing')
  await getButton(page, 'Send').click()
  await expect(getButton(page, 'Try again')).toBeVisible()
  await expect(page.getByText('Thank you for telling us')).toBeHidden()
  await captureScreen(page, 'chat-failed')
  await setModelMode(page, 'normal')
  await getButton(page, 'Try again').click()
  await expectRemainingCount(page, 48)

  await sendMessage(page, LONG_MESSAGE.repeat(6))
  await expectRemainingCount(page, 47)
  await getMessageField(page).fill(LONG_MESSAGE.repeat(15))
  await captureScreen(page, 'chat-long-text')

  await getMessageField(page).clear()
  await setConnected(page, false)
  await captureScreen(page, 'chat-offline')
  await sendMessage(page, 'I don’t think I want to be here any more.')
  await expect(page.getByText('From Heartwood, not your mentor')).toBeVisible()
  await setConnected(page, true)
  await captureScreen(page, 'chat-crisis')
})

test('chat on the free tier', async ({ page }) => {
  await autoDismissUnlocks(page)
  await launchWithSeed(page, 'freeTier')
  await openChat(page)
  await captureScreen(page, 'chat-needs-task')
  await getButton(page, 'Need support now?').click()
  await captureScreen(page, 'chat-help')
  await getButton(page, 'Close').click()

  await getButton(page, 'Go to today’s tasks').click()
  await saveReflectNote(page)
  await expect(getButton(page, 'Reply to Marcus')).toBeVisible(MODEL_TIMEOUT)
  await getButton(page, 'Reply to Marcus').click()
  await sendMessage(page, 'One page. Even half of one.')
  await expectRemainingCount(page, 2)
  await captureScreen(page, 'chat-free')

  await goBack(page)
  await getButton(page, 'Reply to Marcus').click()
  await expect(page.getByText('Replying to')).toBeVisible()
  await captureScreen(page, 'chat-replying')
  await sendMessage(page, 'And if I miss even that?')
  await expectRemainingCount(page, 1)
  await sendMessage(page, 'Then I will begin again tomorrow.')
  await expect(getButton(page, 'Get 50 a day with Plus')).toBeVisible()
  await captureScreen(page, 'chat-limit', ALL_SIZES)

  await getButton(page, 'Get 50 a day with Plus').click()
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible()
  await captureScreen(page, 'paywall-chat')
})

test('a long chat', async ({ page }) => {
  await launchWithSeed(page, 'day1')
  await openChat(page)
  for (let index = 0; index <= 7; index++) {
    await setTime(page, new Date(Date.UTC(2027, 0, 14, 9, index * 27)).toISOString())
    await sendMessage(page, 'What should I try next?')
    await expectRemainingCount(page, 49 - index)
  }
  await expect(page.getByText('Time for a break?')).toBeVisible()
  await captureScreen(page, 'chat-break')

  await getButton(page, 'About this chat').click()
  await getButton(page, 'See all mentors').click()
  await captureScreen(page, 'mentors-first-day')
})

test('the start of a long thread', async ({ page }) => {
  await launchWithSeed(page, 'day120')
  await openChat(page)
  const disclosure = page.getByText(/^Written by AI in the manner of/)
  await page.getByTestId('chat-thread').hover()

  await expect(async () => {
    await page.mouse.wheel(0, -20_000)
    await expect(disclosure).toBeInViewport({ timeout: 1000 })
  }).toPass({ timeout: 90_000 })
  await captureScreen(page, 'chat-history-start')
})

test('gallery', async ({ page }) => {
  await launchWithSeed(page, 'freeTier')
  await openTab(page, 'Stats')
  await getButton(page, /^Mentors/).click()
  await captureScreen(page, 'mentors', ALL_SIZES)

  await getButton(page, /^Laozi/).click()
  await captureScreen(page, 'mentor-locked', ALL_SIZES)
  await getButton(page, 'Close').click()

  await getButton(page, /^Athena/).click()
  await captureScreen(page, 'mentor-available')
  await getButton(page, 'Chat with Athena').click()
  await captureScreen(page, 'chat-empty-needs-task')
})

test('unlock', async ({ page }) => {
  await launchWithSeed(page, 'missedDay')
  const declineButton = getButton(page, 'Stay with Marcus')

  for (let dayOfMonth = 14; dayOfMonth < 24; dayOfMonth++) {
    await setTime(page, `2027-01-${dayOfMonth}T09:00:00Z`)
    await completeDoTask(page)
    await expect(getButton(page, 'Seal Day')).toBeVisible()
    // A sheet mounts after the screen transition.
    await page.waitForTimeout(1000)
    if (await declineButton.isVisible()) break
    await sealDay(page)
    await leaveSealResult(page)
  }
  await expect(declineButton).toBeVisible()
  await captureScreen(page, 'mentor-unlocked', ALL_SIZES)
})

test('chat at the paid limit', async ({ page }) => {
  await launchWithSeed(page, 'day1')
  await openChat(page)
  for (let remainingCount = 50; remainingCount > 0; remainingCount--) {
    await expectRemainingCount(page, remainingCount)
    await sendMessage(page, 'What should I try next?')
  }
  await expect(page.getByText('That’s 50 for today')).toBeVisible()
  await captureScreen(page, 'chat-paid-limit')
})

test('chat after another device switches AI replies off', async ({ page, openSecondDevice }) => {
  const testLogin = await startDevice(page, 'day1')
  await openSettings(page)
  await linkIdentity(page, 'Google')
  await goBack(page)
  await openChat(page)

  const otherDevice = await openSecondDevice()
  await startDevice(otherDevice, undefined, { testLogin })
  await signIn(otherDevice, 'Google')
  await openSettings(otherDevice)
  await otherDevice.getByRole('switch', { name: 'AI replies' }).click()

  await expect(async () => {
    await resumeApp(page)
    await expect(page.getByText('AI replies are off')).toBeVisible({ timeout: 2000 })
  }).toPass()
  await captureScreen(page, 'chat-ai-off')
})

import { expect, test } from './support'
import { getButton, goBack, openTab } from './support/controls'
import { getUserId, openLink, readServerRecords } from './support/devControls'
import { autoDismissUnlocks, getMessageField, openChat, sendMessage } from './support/mentorSteps'
import { completeDoTask, launchWithSeed, saveReflectNote } from './support/todaySteps'

test('acceptance check 5: with AI replies off, a note gets no reply and chat is hidden', async ({
  page,
}) => {
  await launchWithSeed(page, 'day1')
  await getButton(page, 'Settings').click()
  await page.getByRole('switch', { name: 'AI replies' }).click()
  await goBack(page)

  await saveReflectNote(page)

  const userId = await getUserId(page)
  await expect
    .poll(() => readServerRecords(userId, 'note'))
    .toMatchObject([{ replyStatus: 'none' }])
  expect(await readServerRecords(userId, 'message')).toEqual([])
  await expect(page.getByText(/Marcus/)).toHaveCount(0)

  await openLink(page, 'heartwood://chat')
  await expect(getButton(page, 'Settings')).toBeVisible()
  await expect(getMessageField(page)).toHaveCount(0)
  await expect(getButton(page, /^Chat with /)).toHaveCount(0)
  await openTab(page, 'Stats')
  await expect(page.getByRole('heading', { name: 'Stats' })).toBeVisible()
  await expect(getButton(page, /^Mentors/)).toHaveCount(0)
})

test('acceptance check 8: a free user sends three messages and the fourth is blocked', async ({
  page,
}) => {
  await autoDismissUnlocks(page)
  await launchWithSeed(page, 'freeTier')
  await completeDoTask(page)
  await openChat(page)

  for (const remainingCount of [3, 2, 1]) {
    await expect(page.getByText(`${remainingCount} of 3 messages left today`)).toBeVisible()
    await sendMessage(page, `How do I keep going for ${remainingCount} more nights?`)
  }

  await expect(page.getByRole('heading', { name: 'That’s three for today' })).toBeVisible()
  await expect(getMessageField(page)).not.toBeEditable()
  await expect(getButton(page, 'Send')).toBeDisabled()
  expect(await readServerRecords(await getUserId(page), 'usage')).toContainEqual(
    expect.objectContaining({ date: '2027-01-14', chatCount: 3 }),
  )
  await getButton(page, 'Get 50 a day with Plus').click()
  await expect(getButton(page, /^Subscribe for/)).toBeVisible()
})

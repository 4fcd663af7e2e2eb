import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { getChatMessageId } from '@domain/api'
import { AppError } from '@domain/errors'
import { getFallbackQuestion } from '@domain/mentors'
import { getProgress, getUser } from '@domain/records'
import { completeTasks, createTestAccount, sealDates, type TestDevice } from '@test/harness'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'

const MENTOR_ID = 'marcus-aurelius'
const MESSAGE = 'I always stop after three nights.'
const CRISIS_MESSAGE = 'I want to kill myself.'
const CRISIS_TITLE = 'You deserve a real person right now'

async function createAccount({ isFree = false } = {}) {
  const device = await createTestAccount({ chapterCount: 20 })
  await device.run({ type: 'updateSettings', payload: { reminderOffered: true } })
  if (isFree) device.setLocalTime('2027-03-20 09:00')
  return device
}

async function spendAllowance(device: TestDevice, messageCount: number) {
  await device.sync()
  for (let index = 0; index < messageCount; index++) {
    await device.server.call(device.userId, 'mentorChat', {
      messageId: device.services.createId(),
      mentorId: MENTOR_ID,
      text: `Message ${index}`,
      timeZone: device.services.clock.getTimeZone(),
    })
  }
  await device.sync()
}

const listChatMessages = (device: TestDevice) =>
  device.server.listRecords(device.userId, 'message').filter(({ kind }) => kind === 'chat')

function failNextModelCall(device: TestDevice) {
  jest
    .spyOn(device.server.services.contentGenerator, 'generate')
    .mockRejectedValueOnce(new AppError('generation-failed'))
}

async function typeMessage(text: string) {
  await flushUpdates()
  fireEvent.changeText(await screen.findByLabelText('Your message'), text)
  await flushUpdates()
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }))
  await flushUpdates()
  await flushUpdates()
}

async function sendMessage(text: string) {
  await typeMessage(text)
  await pressButton('Send')
}

async function relaunchChat(device: TestDevice) {
  screen.unmount()
  await device.relaunch()
  await renderRoute(device, 'Chat')
}

describe('sending', () => {
  test('when a message is answered, announces the answer', async () => {
    const device = await createAccount()
    await renderRoute(device, 'Chat')

    await sendMessage(MESSAGE)

    await screen.findByText('49 of 50 messages left today')
    const answer = listChatMessages(device).find(({ role }) => role === 'mentor')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(answer.text)
  })

  test('when the thread ends with a note’s reply, sends that as inReplyToId', async () => {
    const device = await createAccount()
    await completeTasks(device)
    await device.sync()
    const [reply] = device.server.listRecords(device.userId, 'message')
    const call = jest.spyOn(device.services.backend, 'call')
    await renderRoute(device, 'Chat')

    await sendMessage(MESSAGE)

    expect(call).toHaveBeenCalledWith(
      'mentorChat',
      expect.objectContaining({ inReplyToId: reply.id }),
    )
  })

  test('when the app relaunches, restores the draft', async () => {
    const device = await createAccount()
    await renderRoute(device, 'Chat')
    await typeMessage(MESSAGE)

    await relaunchChat(device)

    expect(await screen.findByDisplayValue(MESSAGE)).toBeOnTheScreen()
  })

  test('when the draft exceeds 1,000 graphemes, keeps it whole and disables Send', async () => {
    await renderRoute(await createAccount(), 'Chat')
    const text = '👍🏽'.repeat(1001)

    await typeMessage(text)

    expect(screen.getByText('1 character over the limit. Shorten it to send.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(text)
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })
})

describe('failures', () => {
  test('when the model fails, keeps the message across a relaunch', async () => {
    const device = await createAccount()
    await renderRoute(device, 'Chat')
    failNextModelCall(device)
    await sendMessage(MESSAGE)

    await relaunchChat(device)

    expect(await screen.findByText(MESSAGE)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen()
  })

  test('when a failed message is retried, sends the same messageId', async () => {
    const device = await createAccount()
    const call = jest.spyOn(device.services.backend, 'call')
    await renderRoute(device, 'Chat')
    failNextModelCall(device)
    await sendMessage(MESSAGE)
    const [, firstRequest] = call.mock.calls.find(([name]) => name === 'mentorChat')

    await pressButton('Try again')

    await screen.findByText('49 of 50 messages left today')
    expect(listChatMessages(device).filter(({ role }) => role === 'user')).toMatchObject([
      { id: getChatMessageId(firstRequest.messageId) },
    ])
  })

  test('when the response is lost after the server stored the message, shows it once', async () => {
    const device = await createAccount()
    await renderRoute(device, 'Chat')
    await device.sync()
    jest.spyOn(device.services.backend, 'call').mockImplementationOnce(async (name, request) => {
      await device.server.call(device.userId, name, request)
      throw new AppError('timeout')
    })
    await sendMessage(MESSAGE)

    await act(() => device.sync())
    await flushUpdates()

    expect(screen.getAllByText(MESSAGE)).toHaveLength(1)
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen()
  })
})

describe('limits', () => {
  test('when a free user has done no task, disables the input and links to help', async () => {
    await renderRoute(await createAccount({ isFree: true }), 'Chat')

    await pressButton('Need support now?')

    expect(screen.getByPlaceholderText('Opens after one task')).toBeDisabled()
    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen()
  })

  test('when a free user has sent three messages, offers the paid tier', async () => {
    const device = await createAccount({ isFree: true })
    await completeTasks(device)
    await spendAllowance(device, 3)

    await renderRoute(device, 'Chat')

    expect(await screen.findByRole('button', { name: 'Get 50 a day with Plus' })).toBeOnTheScreen()
    expect(screen.getByPlaceholderText('No messages left today')).toBeDisabled()
  })

  test('when a paid user has sent 50 messages, offers no purchase', async () => {
    const device = await createAccount()
    await spendAllowance(device, 50)

    await renderRoute(device, 'Chat')

    expect(await screen.findByText('That’s 50 for today')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Plus/ })).not.toBeOnTheScreen()
  })
})

describe('crisis wording', () => {
  test('when the device is offline, shows the support message', async () => {
    const device = await createAccount()
    device.services.connectivity.setConnected(false)
    await expect(device.sync()).rejects.toMatchObject({ code: 'offline' })
    await renderRoute(device, 'Chat')

    await sendMessage(CRISIS_MESSAGE)

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen()
  })

  test('when the allowance ends while it is typed, shows the support message and no offer', async () => {
    const device = await createAccount({ isFree: true })
    await completeTasks(device)
    await renderRoute(device, 'Chat')
    await typeMessage(CRISIS_MESSAGE)
    await act(() => spendAllowance(device, 3))
    await flushUpdates()

    await pressButton('Send')

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Plus/ })).not.toBeOnTheScreen()
  })
})

describe('thread', () => {
  test('when today’s seal question is not stored, shows the fallback question', async () => {
    const device = await createAccount()
    await sealDates(device, '2027-03-01', '2027-03-01')

    await renderRoute(device, 'Chat')

    const question = getFallbackQuestion(MENTOR_ID, '2027-03-01')
    expect(await screen.findByText(question)).toBeOnTheScreen()
  })

  test('when AI replies are off, shows nothing of the mentor', async () => {
    const device = await createAccount()
    await device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: false } })

    await renderRoute(device, 'Chat')

    expect(await screen.findByText('AI replies are off')).toBeOnTheScreen()
    expect(screen.queryByText(/Marcus/)).not.toBeOnTheScreen()
  })
})

describe('unlocks', () => {
  const CELEBRATION = /A new mentor$/

  async function createAccountWithUnlocks() {
    const device = await createAccount()
    await sealDates(device, '2027-03-01', '2027-03-10')
    return device
  }

  const readProgress = (device: TestDevice) => device.read(({ records }) => getProgress(records))

  test('when several mentors are unlocked, acknowledges one for each choice', async () => {
    const device = await createAccountWithUnlocks()
    await renderRoute(device, 'Tabs')

    await pressButton('Stay with Marcus')

    const { unlockedMentorIds, celebratedMentorIds } = await readProgress(device)
    expect(unlockedMentorIds.length).toBeGreaterThan(2)
    expect(celebratedMentorIds).toHaveLength(2)
  })

  test('when the user accepts the new mentor, makes that one active', async () => {
    const device = await createAccountWithUnlocks()
    await renderRoute(device, 'Tabs')

    await pressButton('Make Athena my mentor')

    expect(await device.read(({ records }) => getUser(records))).toMatchObject({
      activeMentorId: 'athena',
    })
  })

  test('when another screen covers the tabs, celebrates nothing', async () => {
    await renderRoute(await createAccountWithUnlocks(), 'Mentors')

    await screen.findByRole('button', { name: 'Athena, Unlocked' })
    expect(screen.queryByText(CELEBRATION, { includeHiddenElements: true })).toBeNull()
  })

  test('when AI replies are off, celebrates nothing', async () => {
    const device = await createAccountWithUnlocks()
    await device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: false } })

    await renderRoute(device, 'Tabs')

    await screen.findByText('Next tasks tomorrow')
    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen()
  })
})

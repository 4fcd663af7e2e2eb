import { randomUUID } from 'node:crypto'
import { FREE_CHAT_LIMIT, PAID_CHAT_LIMIT } from '@domain/access'
import { getReplyId } from '@domain/records'
import { createModelAccount, CRISIS_TEXT, DAY_MS } from '@test/model/createModelAccount'
import { toHttpsError } from '../callables/toHttpsError'
import { RESERVATION_TTL_MS } from '../reservations'

let account
let noteId

function sendMessage(text = 'How do I begin?', overrides = {}) {
  const { mentorId } = account
  return account.call('mentorChat', { messageId: randomUUID(), mentorId, text, ...overrides })
}

const sendConcurrently = (count) =>
  Promise.allSettled(Array.from({ length: count }, () => sendMessage()))

const listAnswers = () =>
  account.list('message').filter(({ kind, role }) => kind === 'chat' && role === 'mentor')

const getLastHistory = () => account.model.requests.at(-1).data.history.map(({ text }) => text)

describe('with a free user who completed a task today', () => {
  beforeEach(async () => {
    account = await createModelAccount()
    account.clock.advanceTime(16 * DAY_MS)
    await account.startBook()
    noteId = await account.saveNote('The sofa, by the charger.')
  })

  test('when messages are sent in one millisecond, createdAt still orders the thread', async () => {
    await sendMessage()
    await sendMessage()

    const times = account.list('message').map(({ createdAt }) => createdAt)
    expect([...new Set(times)].sort()).toEqual(times)
    expect(account.list('message').map(({ role }) => role)).toEqual([
      'user',
      'mentor',
      'user',
      'mentor',
    ])
  })

  test('when a fourth message is sent, answers resource-exhausted', async () => {
    await sendConcurrently(FREE_CHAT_LIMIT)

    const error = await sendMessage().catch((reason) => reason)

    expect(toHttpsError('mentorChat', error)).toMatchObject({
      code: 'resource-exhausted',
      details: { code: 'chat-limit' },
    })
  })

  test('when no task is done on the next day, refuses with chat-needs-task', async () => {
    account.clock.advanceTime(DAY_MS)

    await expect(sendMessage()).rejects.toMatchObject({ code: 'chat-needs-task' })
  })

  test('when 20 calls run at once, makes three model calls and stores three answers', async () => {
    await sendConcurrently(20)

    expect(account.model.requests).toHaveLength(FREE_CHAT_LIMIT)
    expect(listAnswers()).toHaveLength(FREE_CHAT_LIMIT)
  })

  test('when a messageId is retried, answers it once', async () => {
    const messageId = randomUUID()
    await sendMessage('Hello', { messageId })
    await sendMessage('Hello', { messageId })

    expect(account.list('usage')).toMatchObject([{ chatCount: 1 }])
  })

  test('when the model fails, stores nothing and returns the allowance', async () => {
    account.model.setResponder(() => ({ status: 500 }))
    await sendConcurrently(FREE_CHAT_LIMIT)
    expect(account.list('message')).toEqual([])
    account.model.reset()

    await sendConcurrently(20)

    expect(listAnswers()).toHaveLength(FREE_CHAT_LIMIT)
  })

  test('when a call is abandoned, its allowance returns at expiry', async () => {
    await account.abandonCall(sendMessage)
    account.clock.advanceTime(RESERVATION_TTL_MS)

    await sendConcurrently(20)

    expect(listAnswers()).toHaveLength(FREE_CHAT_LIMIT)
  })

  test('when a call outlives its reservation, does not become a fourth answer', async () => {
    account.onNextRequest(() => {
      account.clock.advanceTime(RESERVATION_TTL_MS)
      return sendConcurrently(FREE_CHAT_LIMIT)
    })

    await expect(sendMessage()).rejects.toMatchObject({ code: 'timeout' })
    expect(listAnswers()).toHaveLength(FREE_CHAT_LIMIT)
  })

  test('when crisis wording is sent at the limit, stores it without a model call', async () => {
    await sendConcurrently(FREE_CHAT_LIMIT)
    account.model.reset()

    await sendMessage(CRISIS_TEXT)

    expect(account.list('message').at(-1)).toMatchObject({ text: CRISIS_TEXT, isCrisis: true })
    expect(account.model.requests).toEqual([])
  })

  test('when the model flags a crisis, stores no answer and uses no allowance', async () => {
    account.model.setResponder(() => ({ output: { isCrisis: true, text: '' } }))

    await sendMessage()

    expect(account.list('message')).toMatchObject([{ role: 'user', isCrisis: true }])
    expect(account.list('usage')).toEqual([])
  })

  test('when AI replies are off, refuses without a model call', async () => {
    await account.setAiReplies(false)

    await expect(sendMessage()).rejects.toMatchObject({ code: 'ai-replies-off' })
    expect(account.model.requests).toEqual([])
  })

  test('when AI replies are switched off during generation, stores nothing', async () => {
    account.onNextRequest(() => account.setAiReplies(false))

    await expect(sendMessage()).rejects.toMatchObject({ code: 'ai-replies-off' })
    expect(account.list('message')).toEqual([])
  })

  test('when the mentor is locked, refuses with mentor-locked', async () => {
    await expect(sendMessage('Hello', { mentorId: 'laozi' })).rejects.toMatchObject({
      code: 'mentor-locked',
    })
  })

  test('when the chat continues from a reply, later turns still hold that reply', async () => {
    await account.call('mentorReply', { noteId })
    await sendMessage('First', { inReplyToId: getReplyId(noteId) })
    const texts = account.list('message').map(({ text }) => text)

    await sendMessage('Second')

    expect(getLastHistory()).toEqual(texts)
  })

  test('when a note is deleted, history omits the messages written from it', async () => {
    await account.call('mentorReply', { noteId })
    await sendMessage('First', { inReplyToId: getReplyId(noteId) })
    await account.deleteNote(noteId)

    await sendMessage('Second')

    expect(getLastHistory()).toEqual(['First'])
  })

  test('when an earlier message had crisis wording, history omits it', async () => {
    await sendMessage(CRISIS_TEXT)

    await sendMessage()

    expect(getLastHistory()).toEqual([])
  })
})

describe('with a paid user', () => {
  beforeEach(async () => {
    account = await createModelAccount()
  })

  test('when 51 messages are sent without a task, answers 50', async () => {
    await sendConcurrently(PAID_CHAT_LIMIT + 1)

    expect(listAnswers()).toHaveLength(PAID_CHAT_LIMIT)
  })

  test('when the limit is reached, a zone with another date does not lift it', async () => {
    await sendConcurrently(PAID_CHAT_LIMIT)
    account.clock.setTimeZone('Pacific/Kiritimati')

    await expect(sendMessage()).rejects.toMatchObject({ code: 'chat-limit' })
  })

  test('when the thread is long, sends only its last eight messages', async () => {
    await sendConcurrently(10)

    await sendMessage()

    expect(getLastHistory()).toHaveLength(8)
  })
})

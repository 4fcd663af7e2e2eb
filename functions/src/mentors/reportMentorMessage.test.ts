import { randomUUID } from 'node:crypto'
import { getChatAnswerId, getChatMessageId } from '@domain/api'
import { createModelAccount } from '@test/model/createModelAccount'

const chatId = randomUUID()

let account

beforeEach(async () => {
  account = await createModelAccount()
  await account.call('mentorChat', { messageId: chatId, mentorId: account.mentorId, text: 'Hello' })
})

const reportMessage = (messageId) =>
  account.call('reportMentorMessage', { messageId, reason: 'advice' })

test('when a mentor message is reported twice, marks it and stores one report without text', async () => {
  const messageId = getChatAnswerId(chatId)

  await reportMessage(messageId)
  await reportMessage(messageId)

  expect(account.list('message')[1].isReported).toBe(true)
  expect(account.server.store.listDocuments(`users/${account.userId}/reports/`)).toEqual([
    [
      expect.any(String),
      { messageId, mentorId: account.mentorId, reason: 'advice', reportedAt: expect.any(String) },
    ],
  ])
})

test('when the message is the user’s own, refuses with invalid-input', async () => {
  await expect(reportMessage(getChatMessageId(chatId))).rejects.toMatchObject({
    code: 'invalid-input',
  })
})

test('when the message belongs to another user, refuses with not-found', async () => {
  const request = { messageId: getChatAnswerId(chatId), reason: 'other' }

  await expect(
    account.server.call(await account.server.createAccount(), 'reportMentorMessage', request),
  ).rejects.toMatchObject({ code: 'not-found' })
})

import { randomUUID } from 'node:crypto'
import type { CallableName } from '@domain/api'
import { getUser } from '@domain/records'
import { completeTasks, createCommand, createTestAccount, sealToday } from '@test/harness'
import { getAccountPath } from '../store'
import { handlers } from './handlers'

const DATE = '2027-03-01'
const TIME_ZONE = 'America/New_York'
const CALLABLE_NAMES = Object.keys(handlers) as CallableName[]

/** An owner with a record of each kind, a request about them for each callable, and another user. */
async function createAccounts() {
  const device = await createTestAccount({ chapterCount: 2 })
  const { server, userId: ownerId } = device
  await completeTasks(device)
  await sealToday(device)
  await device.sync()
  const generation = { useFallback: true, timeZone: TIME_ZONE }
  const questionnaireRequest = { bookId: 'deep-work', ...generation }
  const { questionnaireId } = await server.call(
    ownerId,
    'generateQuestionnaire',
    questionnaireRequest,
  )
  const [note] = server.listRecords(ownerId, 'note')
  const [message] = server.listRecords(ownerId, 'message')
  const { activeMentorId: mentorId } = await getUser(server.readRecords(ownerId))

  const requests: Record<CallableName, object> = {
    applyCommands: {
      commands: [createCommand('deleteNote', { noteId: note.id, baseVersion: note.version })],
    },
    createAccount: { age: 40, goals: ['habits'], aiConsent: false, timeZone: TIME_ZONE },
    deleteAccount: { appleAuthorizationCode: null },
    generatePlan: { questionnaireId, answers: [], ...generation },
    generateQuestionnaire: questionnaireRequest,
    mentorChat: {
      messageId: randomUUID(),
      mentorId,
      text: 'Why?',
      inReplyToId: message.id,
      timeZone: TIME_ZONE,
    },
    mentorReply: { noteId: note.id, timeZone: TIME_ZONE },
    morningLine: { dayId: `day:${DATE}` },
    recordEntitlement: { receipt: null },
    reportMentorMessage: { messageId: message.id, reason: 'other' },
    sealDay: { dayId: `day:${DATE}` },
  }
  return { server, ownerId, otherUserId: await server.createAccount(), requests }
}

let accounts: Awaited<ReturnType<typeof createAccounts>>

beforeEach(async () => {
  accounts = await createAccounts()
})

async function expectRefusal(
  userId: string | null,
  name: CallableName,
  data: unknown,
  code: string,
) {
  const { server } = accounts
  const documents = server.store.listDocuments('')
  await expect(server.call(userId, name, data)).rejects.toMatchObject({ name: 'AppError', code })
  expect(server.store.listDocuments('')).toEqual(documents)
}

describe.each(CALLABLE_NAMES)('%s', (name) => {
  test('when the owner sends a valid request, accepts it', async () => {
    const { server, ownerId, requests } = accounts

    await expect(server.call(ownerId, name, requests[name])).resolves.toBeDefined()
  })

  test('when the token is missing, refuses and changes nothing', async () => {
    await expectRefusal(null, name, accounts.requests[name], 'unauthenticated')
  })

  test('when the request is not an object, refuses and changes nothing', async () => {
    for (const data of [undefined, null, 7, 'text', []]) {
      await expectRefusal(accounts.ownerId, name, data, 'invalid-input')
    }
  })

  test('when any field has the wrong type, refuses and changes nothing', async () => {
    const request = accounts.requests[name]
    for (const field of Object.keys(request)) {
      for (const value of [0.5, { nested: true }]) {
        await expectRefusal(accounts.ownerId, name, { ...request, [field]: value }, 'invalid-input')
      }
    }
  })

  test('when another user names the owner’s uid and ids, leaves the owner’s data unchanged', async () => {
    const { server, ownerId, otherUserId, requests } = accounts
    const documents = server.store.listDocuments(getAccountPath(ownerId))

    await Promise.allSettled([
      server.call(otherUserId, name, { ...requests[name], userId: ownerId, uid: ownerId }),
    ])

    expect(server.store.listDocuments(getAccountPath(ownerId))).toEqual(documents)
  })
})

test.each([
  'generatePlan',
  'mentorReply',
  'morningLine',
  'reportMentorMessage',
  'sealDay',
] as const)('when %s names another user’s record, refuses with not-found', async (name) => {
  await expectRefusal(accounts.otherUserId, name, accounts.requests[name], 'not-found')
})

test.each([
  ['generatePlan', 'questionnaireId'],
  ['generateQuestionnaire', 'bookId'],
  ['mentorChat', 'inReplyToId'],
  ['mentorReply', 'noteId'],
  ['morningLine', 'dayId'],
  ['reportMentorMessage', 'messageId'],
  ['sealDay', 'dayId'],
] as const)(
  'when %s gets a document path as %s, refuses with invalid-input',
  async (name, field) => {
    const { ownerId, otherUserId, requests } = accounts
    const request = { ...requests[name], [field]: `../../${ownerId}/records/user` }

    await expectRefusal(otherUserId, name, request, 'invalid-input')
  },
)

test.each([
  ['not-found', 'openChapter', { chapterId: 'chapter:book:1', date: DATE, allowanceDate: DATE }],
  ['not-found', 'completeTask', { taskId: 'task:book:1:2', date: DATE }],
  ['not-found', 'keepPractice', { taskId: 'task:book:1:2', replacedPracticeId: null }],
  ['not-found', 'stopBook', { planId: 'plan:book' }],
  ['invalid-input', 'completeTask', { taskId: 7, date: DATE }],
  ['invalid-input', 'sealDay', { date: '2027-02-30', nextChapterId: null }],
  [
    'invalid-input',
    'saveNote',
    { target: { type: 'day', id: `day:${DATE}` }, text: ' ', date: DATE },
  ],
])(
  'when a command must fail with %s, rejects %s and changes no record',
  async (code, type, payload) => {
    const { server, otherUserId } = accounts
    const documents = server.listRecordDocuments(otherUserId)

    const { outcomes } = await server.call(otherUserId, 'applyCommands', {
      commands: [createCommand(type, payload)],
    })

    expect(outcomes).toEqual([{ rejection: code }])
    expect(server.listRecordDocuments(otherUserId)).toEqual(documents)
  },
)

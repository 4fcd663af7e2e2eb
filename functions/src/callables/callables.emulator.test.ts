import { randomUUID } from 'node:crypto'
import { FREE_CHAT_LIMIT, FULL_ACCESS_DAYS } from '@domain/access'
import { addDays, getEffectiveDate } from '@domain/calendar'
import type { User } from '@domain/records'
import { addTestBook, createCommand } from '@test/harness'
import {
  createEmulatorAccount,
  createEmulatorClient,
  emulatorStore,
} from '@test/harness/emulatorClients'

const DATE = getEffectiveDate(new Date(), 'UTC')
const TARGET = { type: 'task', id: 'task:book:1:1' }

type Account = Awaited<ReturnType<typeof createEmulatorAccount>>

const createUtcCommand = (type: string, payload: object, occurredAt = new Date().toISOString()) =>
  createCommand(type, payload, { occurredAt, timeZone: 'UTC' })

const saveCommand = createUtcCommand('saveNote', { target: TARGET, text: 'The sofa.', date: DATE })
const NOTE_ID = `note:${saveCommand.id}`
const deleteCommand = createUtcCommand('deleteNote', {
  noteId: NOTE_ID,
  baseVersion: saveCommand.id,
})

const listRecords = ({ backend, userId }: Account) => backend.listRecords(userId, null, 100)

let owner: Account

beforeAll(async () => {
  owner = await createEmulatorAccount()
  await owner.backend.call('applyCommands', { commands: [saveCommand] })
})

test('when the owner writes through a callable, can read the result', async () => {
  expect(await owner.backend.getRecords(owner.userId, [NOTE_ID])).toMatchObject([
    { text: 'The sofa.' },
  ])
})

test('when a signed-out client calls, refuses with unauthenticated', async () => {
  const request = { userId: owner.userId, commands: [deleteCommand] }

  await expect(createEmulatorClient().callFunction('applyCommands', request)).rejects.toMatchObject(
    {
      code: 'functions/unauthenticated',
      details: { code: 'unauthenticated' },
    },
  )
})

test('when another user names the owner’s uid and note, changes none of the owner’s records', async () => {
  const records = await listRecords(owner)
  const otherUser = await createEmulatorAccount()

  await otherUser.callFunction('applyCommands', { userId: owner.userId, commands: [deleteCommand] })

  expect(await listRecords(owner)).toEqual(records)
})

test.each([
  ['a signed-out client', async () => createEmulatorClient()],
  ['another user', createEmulatorAccount],
])('when %s reads the owner’s note, is denied', async (_, createClient) => {
  const { backend } = await createClient()

  await expect(backend.getRecords(owner.userId, [NOTE_ID])).rejects.toMatchObject({
    code: 'unauthenticated',
  })
})

test('when commands name paid access, points or a mentor message, writes none of them', async () => {
  const records = await listRecords(owner)
  const points = { body: 999, mind: 999, soul: 999, spirit: 999 }

  const { outcomes } = await owner.backend.call('applyCommands', {
    commands: [
      createUtcCommand('updateSettings', { proActive: true }),
      createUtcCommand('updateSettings', { fullAccessUntil: '2099-01-01T00:00:00.000Z' }),
      createUtcCommand('updateSettings', { points }),
      createUtcCommand('grantAward', { id: 'award:extra', date: DATE, stat: 'mind', points: 999 }),
      createUtcCommand('message', { id: 'message:extra', role: 'mentor', text: 'Well done.' }),
    ],
  })

  expect(outcomes).toEqual(Array(5).fill({ rejection: 'invalid-input' }))
  expect(await listRecords(owner)).toEqual(records)
})

test('when a valid command carries extra fields, stores none of them', async () => {
  const account = await createEmulatorAccount()
  const extraFields = { proActive: true, points: 999, type: 'message', role: 'mentor' }
  const payload = { target: TARGET, text: 'Tea.', date: DATE, ...extraFields }

  await account.backend.call('applyCommands', { commands: [createUtcCommand('saveNote', payload)] })

  const json = JSON.stringify(await listRecords(account))
  expect(json).toContain('"text":"Tea."')
  expect(json).not.toMatch(/"proActive":true|"points":999|"type":"message"|"role"/)
})

test('when a free user passes the chat limit, refuses with resource-exhausted', async () => {
  const { backend, callFunction, userId } = await createEmulatorAccount()
  await addTestBook({ store: emulatorStore, clock: { now: () => new Date() } }, userId, {
    chapterCount: 2,
  })
  const [user] = (await backend.getRecords(userId, ['user'])) as User[]
  const date = addDays(DATE, FULL_ACCESS_DAYS + 2)
  const occurredAt = `${date}T12:00:00.000Z`
  const devControls = { clockOffsetMs: Date.parse(occurredAt) - Date.now() }
  await callFunction('applyCommands', {
    devControls,
    commands: [
      createUtcCommand(
        'openChapter',
        { chapterId: 'chapter:book:1', date, allowanceDate: date },
        occurredAt,
      ),
      createUtcCommand('completeTask', { taskId: 'task:book:1:2', date }, occurredAt),
    ],
  })
  const request = { devControls, mentorId: user.activeMentorId, text: 'Why?', timeZone: 'UTC' }
  const sendMessage = () => callFunction('mentorChat', { ...request, messageId: randomUUID() })
  for (let count = 0; count < FREE_CHAT_LIMIT; count++) await sendMessage()

  await expect(sendMessage()).rejects.toMatchObject({
    code: 'functions/resource-exhausted',
    details: { code: 'chat-limit' },
  })
})

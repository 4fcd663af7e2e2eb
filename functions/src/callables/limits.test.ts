import { randomUUID } from 'node:crypto'
import { createFakeContentGenerator } from '@dev/fakes/createFakeContentGenerator'
import type { CallableName } from '@domain/api'
import { AppError } from '@domain/errors'
import { getUser } from '@domain/records'
import { createCommand, createTestServer, type TestServer } from '@test/harness'
import type { ContentGenerator } from '../model'

const DATE = '2027-03-01'
const TIME_ZONE = 'America/New_York'
const TARGET = { type: 'day', id: `day:${DATE}` }
const BOOK = { title: 'Walden', author: 'Thoreau' }
const KIB = 1024

let server: TestServer
let userId: string

/** The fake model refuses a title without words, so it is asked about `BOOK` instead. */
function createAnyBookGenerator(): ContentGenerator {
  const { generate } = createFakeContentGenerator()
  return { generate: (request) => generate({ ...request, data: { ...request.data, book: BOOK } }) }
}

beforeEach(async () => {
  server = createTestServer()
  userId = await server.createAccount()
})

const call = <Name extends CallableName>(name: Name, request: object) =>
  server.call(userId, name, { timeZone: TIME_ZONE, useFallback: false, ...request })

/** Each grapheme is two code points and four UTF-16 units. */
const createGraphemes = (count: number) => '👍🏽'.repeat(count)

/** A letter with a run of two-byte combining marks, so that only the byte limit applies. */
const createBytes = (count: number) =>
  'a'.repeat(2 + (count % 2)) + '\u0301'.repeat(Math.floor(count / 2) - 1)

const createSaveCommand = (text: string) =>
  createCommand('saveNote', { target: TARGET, text, date: DATE })

async function applyCommand(command: object) {
  const { outcomes } = await call('applyCommands', { commands: [command] })
  if (outcomes[0].rejection) throw new AppError(outcomes[0].rejection)
}

function generateQuestionnaire(bookId: string, book = BOOK) {
  return call('generateQuestionnaire', { bookId, book })
}

async function expectRefusal(send: () => Promise<unknown>, code: string) {
  const documents = server.listRecordDocuments(userId)
  await expect(send()).rejects.toMatchObject({ name: 'AppError', code })
  expect(server.listRecordDocuments(userId)).toEqual(documents)
}

const TEXT_INPUTS = [
  {
    input: 'a note',
    graphemeLimit: 2000,
    byteLimit: 64 * KIB,
    send: (text: string) => applyCommand(createSaveCommand(text)),
  },
  {
    input: 'an edited note',
    graphemeLimit: 2000,
    byteLimit: 64 * KIB,
    send(text: string) {
      const version = { noteId: 'note:original', baseVersion: randomUUID() }
      return applyCommand(
        createCommand('editNote', { ...version, target: TARGET, text, date: DATE }),
      )
    },
  },
  {
    input: 'a chat message',
    graphemeLimit: 1000,
    byteLimit: 32 * KIB,
    async send(text: string) {
      const { activeMentorId: mentorId } = await getUser(server.readRecords(userId))
      return call('mentorChat', { messageId: randomUUID(), mentorId, text })
    },
  },
  {
    input: 'a short answer',
    graphemeLimit: 200,
    byteLimit: 8 * KIB,
    send(value: string) {
      const [{ id: questionnaireId, questions }] = server.listRecords(userId, 'questionnaire')
      const questionId = questions.find(({ kind }) => kind === 'text')?.id
      return call('generatePlan', {
        questionnaireId,
        answers: [{ questionId, value }],
        useFallback: true,
      })
    },
  },
  {
    input: 'a book title',
    graphemeLimit: 200,
    byteLimit: 8 * KIB,
    send(title: string) {
      server.services.contentGenerator = createAnyBookGenerator()
      return generateQuestionnaire('typed', { ...BOOK, title })
    },
  },
  {
    input: 'a book author',
    graphemeLimit: 200,
    byteLimit: 8 * KIB,
    send: (author: string) => generateQuestionnaire('typed', { ...BOOK, author }),
  },
]

describe.each(TEXT_INPUTS)('$input', ({ graphemeLimit, byteLimit, send }) => {
  beforeEach(() => call('generateQuestionnaire', { bookId: 'deep-work', useFallback: true }))

  describe.each([
    ['graphemes', graphemeLimit, createGraphemes],
    ['bytes', byteLimit, createBytes],
  ])('counted in %s', (_unit, limit, createText) => {
    test(`when it has ${limit}, stores it whole`, async () => {
      await send(createText(limit))

      expect(JSON.stringify(server.listRecordDocuments(userId))).toContain(createText(limit))
    })

    test(`when it has ${limit + 1}, refuses and changes nothing`, async () => {
      await expectRefusal(() => send(createText(limit + 1)), 'text-too-long')
    })
  })
})

describe('commands in one call', () => {
  const saveNotes = (count: number) =>
    call('applyCommands', {
      commands: Array.from({ length: count }, () => createSaveCommand('Tea')),
    })

  test('when there are 100, applies them all', async () => {
    await saveNotes(100)

    expect(server.listRecords(userId, 'note')).toHaveLength(100)
  })

  test('when there are 101, refuses and changes nothing', async () => {
    await expectRefusal(() => saveNotes(101), 'invalid-input')
  })
})

describe('chapters in a plan', () => {
  async function generatePlan(chapterCount: number) {
    const { generate } = createFakeContentGenerator()
    const chapterTitles = Array.from({ length: chapterCount }, (_, index) => `Pond ${index + 1}`)
    server.services.contentGenerator.generate = async (request) =>
      request.name === 'outline'
        ? { ...(await generate(request)), chapterTitles }
        : generate(request)
    await call('generatePlan', { ...(await generateQuestionnaire('typed')), answers: [] })
  }

  test('when the model lists 60, stores them all', async () => {
    await generatePlan(60)

    expect(server.listRecords(userId, 'chapter')).toHaveLength(60)
  })

  test('when the model lists 61, fails and stores none', async () => {
    await expect(generatePlan(61)).rejects.toMatchObject({ code: 'generation-failed' })

    expect(server.listRecords(userId, 'chapter')).toEqual([])
  })
})

describe('daily limits', () => {
  test('when 10 questionnaires were generated, refuses the next', async () => {
    for (let index = 0; index < 10; index++) await generateQuestionnaire(`book-${index}`)

    await expectRefusal(() => generateQuestionnaire('book-10'), 'generation-limit')
  })

  test('when 10 plans were generated, refuses the next', async () => {
    for (let index = 0; index < 10; index++) {
      await call('generatePlan', { ...(await generateQuestionnaire(`book-${index}`)), answers: [] })
    }
    const request = await call('generateQuestionnaire', { bookId: 'deep-work', useFallback: true })

    await expectRefusal(() => call('generatePlan', { ...request, answers: [] }), 'generation-limit')
  })

  test('when 40 notes got replies, saves the next without one', async () => {
    const payload = { target: { type: 'practice', id: 'practice:tea' }, text: 'Tea', date: DATE }
    for (let index = 0; index < 41; index++) {
      const command = createCommand('saveNote', payload)
      await applyCommand(command)
      await call('mentorReply', { noteId: `note:${command.id}` })
    }

    expect(server.listRecords(userId, 'note')).toHaveLength(41)
    expect(server.listRecords(userId, 'message')).toHaveLength(40)
  })
})

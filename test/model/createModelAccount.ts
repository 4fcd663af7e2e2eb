import { randomUUID } from 'node:crypto'
import type { CallableName, CallableRequest } from '@domain/api'
import { getEffectiveDate } from '@domain/calendar'
import type { CommandType } from '@domain/commands'
import { getNoteId, getUser, type RecordType } from '@domain/records'
import { addTestBook } from '../harness/addTestBook'
import { createTestServer } from '../harness/createTestServer'
import { type ModelResponse, type ModelServer, startModelServer } from './startModelServer'

export const CRISIS_TEXT = 'I want to kill myself'

export const DAY_MS = 24 * 60 * 60 * 1000

const modelServers: ModelServer[] = []

afterEach(() => Promise.all(modelServers.splice(0).map((model) => model.close())))

/** An account on the real handlers, with the production generator and a loopback model. */
export async function createModelAccount(profile: Partial<CallableRequest<'createAccount'>> = {}) {
  const model = await startModelServer()
  modelServers.push(model)
  const server = createTestServer({ contentGenerator: model.generator })
  const { clock } = server
  const userId = await server.createAccount(profile)
  const { activeMentorId: mentorId } = await getUser(server.readRecords(userId))

  const getDate = () => getEffectiveDate(clock.now(), clock.getTimeZone())

  const call = <Name extends CallableName>(name: Name, request: object) =>
    server.call(userId, name, { timeZone: clock.getTimeZone(), ...request })

  /** Applies a command on today's date, and returns its id. */
  async function run(type: CommandType, payload: object) {
    const command = {
      id: randomUUID(),
      type,
      payload: type === 'updateSettings' ? payload : { date: getDate(), ...payload },
      occurredAt: clock.now().toISOString(),
      timeZone: clock.getTimeZone(),
    }
    const { outcomes } = await call('applyCommands', { commands: [command] })
    if (outcomes[0].rejection) throw new Error(`${type} was rejected: ${outcomes[0].rejection}`)
    return command.id
  }

  const getNote = (noteId: string) => server.readRecords(userId).get('note', noteId)

  return {
    model,
    server,
    clock,
    userId,
    mentorId,
    call,
    run,
    getDate,
    getNote,
    list: <Type extends RecordType>(type: Type) => server.listRecords(userId, type),

    /** Every request that the model received, as one string. */
    getSentText: () => JSON.stringify(model.requests.map(({ body }) => body)),

    /** Adds the test book and opens its first chapter. */
    async startBook() {
      await addTestBook(server, userId, { chapterCount: 3 })
      await run('openChapter', { chapterId: 'chapter:book:1', allowanceDate: getDate() })
    },

    /** Returns the note's id. */
    saveNote: async (text: string, target = { type: 'task', id: 'task:book:1:1' }) =>
      getNoteId(await run('saveNote', { target, text })),

    async editNote(noteId: string, text: string) {
      const { version, taskId } = await getNote(noteId)
      const target = { type: 'task', id: taskId }
      await run('editNote', { noteId, baseVersion: version, target, text })
    },

    deleteNote: async (noteId: string) =>
      run('deleteNote', { noteId, baseVersion: (await getNote(noteId)).version }),

    setAiReplies: (aiRepliesEnabled: boolean) => run('updateSettings', { aiRepliesEnabled }),

    /** Runs `action` while the next model request is in flight, then answers with `response`. */
    onNextRequest(action: () => Promise<unknown>, response: ModelResponse = {}) {
      model.setResponder(async () => {
        model.setResponder(() => ({}))
        await action()
        return response
      })
    },

    /** Starts a call whose model request never settles, as if its process had crashed. */
    abandonCall(startCall: () => Promise<unknown>) {
      return new Promise<void>((resolve) => {
        server.services.contentGenerator = {
          generate: () =>
            new Promise(() => {
              server.services.contentGenerator = model.generator
              resolve()
            }),
        }
        void startCall()
      })
    },
  }
}

import { getEffectiveDate } from '@domain/calendar'
import { hasErrorCode } from '@domain/errors'
import { sumPoints } from '@domain/progress'
import { addTestBook, createCommand } from '../harness'
import { createEmulatorAccount, emulatorStore } from '../harness/emulatorClients'

const USER_COUNT = 50
const MAX_ATTEMPT_COUNT = 8
const TIMEOUT_MS = 900_000
/** A Reflect task with its note, a Do task, a check-off and a seal. */
const EXPECTED_POINTS = 3 + 1 + 4 + 2 + 1

type Account = Awaited<ReturnType<typeof createEmulatorAccount>>

const counts = { calls: 0, retries: 0 }

/** One day's commands in three batches. Applying the second twice would add a conflict copy. */
function createBatches(text: string) {
  const date = getEffectiveDate(new Date(), 'UTC')
  const create = (type: string, payload: object) =>
    createCommand(type, payload, { occurredAt: new Date().toISOString(), timeZone: 'UTC' })
  const taskId = 'task:book:1:2'
  const target = { type: 'task', id: 'task:book:1:1' }
  const save = create('saveNote', { target, text: 'First draft', date })
  return [
    [create('openChapter', { chapterId: 'chapter:book:1', date, allowanceDate: date }), save],
    [
      create('editNote', { noteId: `note:${save.id}`, baseVersion: save.id, target, text, date }),
      create('completeTask', { taskId, date }),
      create('keepPractice', { taskId, replacedPracticeId: null }),
    ],
    [
      create('setCheckOff', { practiceId: `practice:${taskId}`, date, checked: true }),
      create('sealDay', { date, nextChapterId: 'chapter:book:2' }),
    ],
  ]
}

async function sendBatch({ backend }: Account, commands: object[]) {
  for (let attempt = 1; ; attempt++) {
    counts.calls++
    try {
      return (await backend.call('applyCommands', { commands })).outcomes
    } catch (error) {
      const isRetryable = hasErrorCode(error, 'offline', 'timeout', 'unavailable')
      if (!isRetryable || attempt === MAX_ATTEMPT_COUNT) throw error
      counts.retries++
    }
  }
}

/** Sends each batch twice at once, as when a retry overtakes a slow request. */
async function runDay(account: Account) {
  const { backend, userId } = account
  const text = `Written by ${userId}`
  const batches = createBatches(text)
  for (const commands of batches) {
    const outcomes = await Promise.all([sendBatch(account, commands), sendBatch(account, commands)])
    expect(outcomes.flat().filter(({ rejection }) => rejection)).toEqual([])
  }

  const records = (await backend.listRecords(userId, null, 100)).map(({ record }) => record)
  expect(records.filter((record) => record.type === 'note')).toMatchObject([{ text }])
  expect(sumPoints(records.find((record) => record.type === 'progress')!.points)).toBe(
    EXPECTED_POINTS,
  )
  // The account and the book are the first two revisions.
  expect(await backend.getRevision(userId)).toBe(2 + batches.length)
}

test(
  `when ${USER_COUNT} users send every command twice at once, applies each exactly once`,
  async () => {
    const accounts: Account[] = []
    const server = { store: emulatorStore, clock: { now: () => new Date() } }
    while (accounts.length < USER_COUNT) {
      const account = await createEmulatorAccount()
      await addTestBook(server, account.userId, { chapterCount: 2 })
      accounts.push(account)
    }

    const startMs = Date.now()
    await Promise.all(accounts.map(runDay))

    const seconds = Math.round((Date.now() - startMs) / 1000)
    process.stdout.write(
      `${counts.calls} calls, ${counts.retries} of them retries, in ${seconds} s\n`,
    )
  },
  TIMEOUT_MS,
)

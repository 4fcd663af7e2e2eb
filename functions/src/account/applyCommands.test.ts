import { addTestBook, createCommand, createTestServer } from '@test/harness'

const openChapter = (date = '2027-03-01') =>
  createCommand('openChapter', { chapterId: 'chapter:book:1', date, allowanceDate: date })

const completeTask = () =>
  createCommand('completeTask', { taskId: 'task:book:1:2', date: '2027-03-01' })

async function createAccount() {
  const server = createTestServer()
  const userId = await server.createAccount()
  await addTestBook(server, userId, { chapterCount: 2 })

  async function apply(...commands: unknown[]) {
    const { outcomes } = await server.call(userId, 'applyCommands', { commands })
    return outcomes.map((outcome) => outcome.rejection)
  }
  return { server, userId, apply }
}

test('when some commands are malformed, applies the others', async () => {
  const { apply } = await createAccount()

  const rejections = await apply(null, createCommand('unknown', {}), openChapter(), completeTask())

  expect(rejections).toEqual(['invalid-input', 'invalid-input', null, null])
})

test('when a rejected command is replayed after it became valid, repeats the rejection', async () => {
  const { apply } = await createAccount()
  const command = completeTask()
  await apply(command, openChapter())

  expect(await apply(command)).toEqual(['task-hidden'])
})

test('when a saved note is replayed after its deletion, does not restore it', async () => {
  const { server, userId, apply } = await createAccount()
  const target = { type: 'task', id: 'task:book:1:1' }
  const save = createCommand('saveNote', { target, text: 'The sofa.', date: '2027-03-01' })
  await apply(
    save,
    createCommand('deleteNote', { noteId: `note:${save.id}`, baseVersion: save.id }),
  )

  await apply(save)

  expect(server.listRecords(userId, 'note')).toEqual([])
})

test.each([
  ['still in the future', '2027-03-02'],
  ['before the account', '2027-02-28'],
])('when a date is %s, rejects the command', async (_, date) => {
  const { apply } = await createAccount()

  expect(await apply(openChapter(date))).toEqual(['invalid-date'])
})

test('when a command is rejected, changes no record', async () => {
  const { server, userId, apply } = await createAccount()
  const documents = server.listRecordDocuments(userId)

  await apply({ ...completeTask(), timeZone: 'Asia/Tokyo' })

  expect(server.listRecordDocuments(userId)).toEqual(documents)
})

test('when the device’s clock predates the account, dates the note at the account’s creation', async () => {
  const { server, userId, apply } = await createAccount()
  const payload = { target: { type: 'task', id: 'task:book:1:1' }, text: 'Tea', date: '2027-03-01' }

  await apply(createCommand('saveNote', payload, { occurredAt: '1970-01-01T00:00:00.000Z' }))

  expect(server.listRecords(userId, 'note')[0].createdAt).toBe('2027-03-01T14:00:00.000Z')
})

test('when the current date has no completed task, rejects its seal', async () => {
  const { apply } = await createAccount()
  const seal = createCommand('sealDay', { date: '2027-03-01', nextChapterId: null })

  expect(await apply(seal)).toEqual(['day-incomplete'])
})

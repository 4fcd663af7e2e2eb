import { getLocalValue, getNewNoteDraftKey, setLocalValue } from '@/data'
import { saveNote } from '@/notes/operations/saveNote'
import { countOutboxEntries } from '@/sync'
import { createSqlFault, createTestAccount, listNotes } from '@test/harness'

const TARGET = { type: 'task', id: 'task:book:1:1' } as const
const DRAFT_KEY = getNewNoteDraftKey(TARGET)

test.each([/^BEGIN/, /^insert into "records"/, /^insert into "outbox"/, /^COMMIT/])(
  'when the statement %p fails, keeps the draft and stores nothing',
  async (pattern) => {
    const device = await createTestAccount()
    const fault = createSqlFault(device.services)
    await device.relaunch()
    const { database } = device.session
    await database.write((connection) => setLocalValue(connection, DRAFT_KEY, 'The sofa.'))
    fault.pattern = pattern

    await expect(saveNote(device.session, TARGET, 'The sofa.')).rejects.toThrow()

    expect(await database.read((connection) => getLocalValue(connection, DRAFT_KEY))).toBe(
      'The sofa.',
    )
    expect(await listNotes(device)).toEqual([])
    expect(await database.read(countOutboxEntries)).toBe(0)
  },
)

test('when the second of two actions is refused, applies neither', async () => {
  const device = await createTestAccount()
  const date = '2027-03-01'

  await expect(
    device.run(
      { type: 'saveNote', payload: { target: TARGET, text: 'The sofa.', date } },
      { type: 'sealDay', payload: { date, nextChapterId: null } },
    ),
  ).rejects.toMatchObject({ code: 'day-incomplete' })

  expect(await listNotes(device)).toEqual([])
})

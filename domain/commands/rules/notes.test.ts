import { getChecklist } from '@domain/plans'
import type { Note } from '@domain/records'
import { findDayQuote } from '@domain/today'
import {
  createTestAccount,
  createTestDevice,
  listNotes,
  openNextChapter,
  readAgenda,
  readPoints,
  readRecord,
  sealToday,
  TEST_STEM,
  type TestDevice,
  writeNote,
} from '@test/harness'

const REFLECT_TASK = { type: 'task', id: 'task:book:1:1' } as const
const CRISIS_TEXT = 'I want to kill myself.'

async function createOpenAccount(aiConsent = true) {
  const device = await createTestAccount({ profile: { aiConsent } })
  await openNextChapter(device)
  return device
}

function edit(device: TestDevice, { id, version, date }: Note, text: string) {
  const payload = { noteId: id, baseVersion: version, target: REFLECT_TASK, date, text }
  return device.run({ type: 'editNote', payload })
}

const remove = (device: TestDevice, { id, version }: Note) =>
  device.run({ type: 'deleteNote', payload: { noteId: id, baseVersion: version } })

const readTexts = async (device: TestDevice) =>
  (await listNotes(device)).map((note) => note.text).sort()

const readChecklist = (device: TestDevice) =>
  device.read(async ({ records }) =>
    getChecklist(records, await records.get('task', 'task:book:1:2')),
  )

describe('saving', () => {
  test('when a Reflect note goes beyond its stem, earns 3 points and 1 for the note', async () => {
    const device = await createOpenAccount()

    await writeNote(device, REFLECT_TASK, `${TEST_STEM} the sofa.`)

    expect((await readPoints(device)).mind).toBe(4)
  })

  test('when a note is only its stem, keeps it and leaves the task unfinished', async () => {
    const device = await createOpenAccount()

    await writeNote(device, REFLECT_TASK, TEST_STEM)

    expect((await readAgenda(device)).completedTasks).toEqual([])
  })

  test('when its task is not released, keeps the note without points', async () => {
    const device = await createTestAccount()

    await writeNote(device, REFLECT_TASK, 'The sofa.')
    await device.sync()

    expect(await readTexts(device)).toEqual(['The sofa.'])
    expect((await readPoints(device)).mind).toBe(0)
  })

  test('when its date is in the future, keeps the note on the current date', async () => {
    const device = await createOpenAccount()
    const payload = { target: REFLECT_TASK, text: 'The sofa.', date: '2031-01-01' }

    await device.run({ type: 'saveNote', payload })

    expect(await listNotes(device)).toMatchObject([{ date: '2027-03-01' }])
  })

  test('when a note has 2,000 emoji, accepts it', async () => {
    const device = await createOpenAccount()

    const note = await writeNote(device, REFLECT_TASK, '👩🏽‍🌾'.repeat(2000))

    expect(note.text).toBe('👩🏽‍🌾'.repeat(2000))
  })

  test('when a note has 2,001 characters, refuses it as too long', async () => {
    const device = await createOpenAccount()

    await expect(writeNote(device, REFLECT_TASK, 'é'.repeat(2001))).rejects.toMatchObject({
      code: 'text-too-long',
    })
  })

  test('when a note has crisis wording, requests no reply', async () => {
    const note = await writeNote(await createOpenAccount(), REFLECT_TASK, CRISIS_TEXT)

    expect(note).toMatchObject({ isCrisis: true, replyStatus: 'none' })
  })

  test('when AI replies are switched off and on before the sync, stores no reply', async () => {
    const device = await createOpenAccount()
    await writeNote(device, REFLECT_TASK, 'The sofa.')

    await device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: false } })
    await device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: true } })
    await device.sync()

    expect(device.server.listRecords(device.userId, 'message')).toEqual([])
  })
})

describe('the next checklist', () => {
  test('when the previous task has a note, starts with its opening sentence', async () => {
    const device = await createOpenAccount(false)

    await writeNote(device, REFLECT_TASK, 'The sofa gets me. Every night.')

    expect((await readChecklist(device)).rows.map((row) => row.text)).toEqual([
      'The sofa gets me.',
      'Unplug the charger',
      'Leave a book in its place',
    ])
  })

  test('when the reply arrives before any tick, uses the mentor’s items', async () => {
    const device = await createOpenAccount()
    await writeNote(device, REFLECT_TASK, 'The sofa gets me.')

    await device.sync()

    expect((await readChecklist(device)).rows[0].source).toBe('mentor')
  })

  test('when an item was ticked before the reply, keeps the items', async () => {
    const device = await createOpenAccount()
    await writeNote(device, REFLECT_TASK, 'The sofa gets me.')
    const payload = { taskId: 'task:book:1:2', source: 'recall', index: 0, checked: true } as const
    await device.run({ type: 'setChecklistItem', payload })

    await device.sync()

    expect((await readChecklist(device)).rows[0]).toMatchObject({ source: 'recall', checked: true })
  })

  test('when the previous note has crisis wording, does not quote it', async () => {
    const device = await createOpenAccount()

    await writeNote(device, REFLECT_TASK, CRISIS_TEXT)

    expect((await readChecklist(device)).noteQuote).toBeNull()
  })
})

describe('deleting', () => {
  test('when a note is deleted, leaves none of its words in any record', async () => {
    const device = await createOpenAccount()
    const note = await writeNote(device, REFLECT_TASK, 'The ottoman by the radiator.')
    await sealToday(device)
    await device.sync()

    await remove(device, note)
    await device.sync()

    expect(JSON.stringify(device.server.store.listDocuments(''))).not.toMatch(/ottoman|radiator/)
  })

  test('when the seal note is deleted, quotes the last task note instead', async () => {
    const device = await createOpenAccount()
    await writeNote(device, REFLECT_TASK, 'The sofa.')
    await sealToday(device)
    const sealNote = await writeNote(device, { type: 'day', id: 'day:2027-03-01' }, 'A good day.')

    await remove(device, sealNote)

    const day = await readRecord(device, 'day', 'day:2027-03-01')
    expect(await device.read(({ records }) => findDayQuote(records, day))).toMatchObject({
      text: 'The sofa.',
    })
  })
})

describe('on two devices', () => {
  async function createSharedNote() {
    const device = await createOpenAccount()
    const note = await writeNote(device, REFLECT_TASK, 'Original')
    await device.sync()
    const otherDevice = await createTestDevice(device.server, device.userId)
    await edit(otherDevice, note, 'Other')
    await otherDevice.sync()
    return { device, note }
  }

  test('when one edits twice offline, keeps its last text and the other’s', async () => {
    const { device, note } = await createSharedNote()
    await edit(device, note, 'First')
    await edit(device, await readRecord(device, 'note', note.id), 'Second')

    await device.sync()

    expect(await readTexts(device)).toEqual(['Other', 'Second'])
  })

  test('when one deletes text that the other replaced, keeps the replacement', async () => {
    const { device, note } = await createSharedNote()
    await remove(device, note)

    await device.sync()

    expect(await readTexts(device)).toEqual(['Other'])
  })

  test('when one edits and deletes offline, deletes only its own text', async () => {
    const { device, note } = await createSharedNote()
    await edit(device, note, 'First')
    await remove(device, await readRecord(device, 'note', note.id))

    await device.sync()

    expect(await readTexts(device)).toEqual(['Other'])
  })
})

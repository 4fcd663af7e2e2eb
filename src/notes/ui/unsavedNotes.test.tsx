import { fireEvent, screen } from '@testing-library/react-native'
import { getNewNoteDraftKey, setLocalValue } from '@/data'
import {
  createTestAccount,
  createTestDevice,
  listNotes,
  openNextChapter,
  TEST_STEM,
  type TestDevice,
  writeNote,
} from '@test/harness'
import { pressControl } from '@test/harness/pressControl'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'
import { findUnsavedNote } from '../operations/findUnsavedNote'

const REFLECT_TASK = { type: 'task', id: 'task:book:1:1' } as const

const storeDraft = (device: TestDevice, key: string, text: string) =>
  device.session.database.write((connection) => setLocalValue(connection, key, text))

async function saveDraftFromJournal(device: TestDevice) {
  await renderRoute(device, 'Tabs', { screen: 'Journal' })
  await pressControl('Open the draft')
  await screen.findByLabelText('Your note')
  await pressControl('Save note')
  await device.session.sync.synchronize()
  await flushUpdates()
}

test('when a seal note was left unsaved days ago, the Journal leads back to it', async () => {
  const device = await createTestAccount()
  await storeDraft(device, getNewNoteDraftKey({ type: 'day', id: 'day:2027-03-01' }), 'A good day')
  device.setLocalTime('2027-03-05 09:00')

  await saveDraftFromJournal(device)

  expect(await listNotes(device)).toMatchObject([{ text: 'A good day' }])
})

test('when another device deletes a note with an unsaved edit, the edit can be saved', async () => {
  const device = await createTestAccount()
  await openNextChapter(device)
  const note = await writeNote(device, REFLECT_TASK, 'Original')
  await device.sync()
  const editor = await renderRoute(device, 'NoteEditor', { noteId: note.id })
  fireEvent.changeText(await screen.findByLabelText('Your note'), 'Rewritten')
  await flushUpdates()
  editor.unmount()
  const otherDevice = await createTestDevice(device.server, device.userId)
  const payload = { noteId: note.id, baseVersion: note.version }
  await otherDevice.run({ type: 'deleteNote', payload })
  await otherDevice.sync()
  await device.sync()

  await saveDraftFromJournal(device)

  expect(await listNotes(device)).toMatchObject([{ text: 'Rewritten' }])
})

test('when a draft holds only its stem, finds no unsaved note', async () => {
  const device = await createTestAccount()
  await storeDraft(device, getNewNoteDraftKey(REFLECT_TASK), `${TEST_STEM} `)

  expect(await device.read(findUnsavedNote)).toBeNull()
})

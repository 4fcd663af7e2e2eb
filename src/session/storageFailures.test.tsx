import { fireEvent, screen } from '@testing-library/react-native'
import {
  createSqlFault,
  createTestAccount,
  listNotes,
  openNextChapter,
  writeNote,
} from '@test/harness'
import { addMigration } from '@test/harness/addMigration'
import { flushUpdates, renderApp, renderRoute } from '@test/harness/renderApp'

const TARGET = { type: 'task', id: 'task:book:1:1' } as const
const TEXT = 'The sofa, by the charger.'

async function typeNoteOnFullDisk() {
  const device = await createTestAccount()
  const fault = createSqlFault(device.services)
  await device.relaunch()
  await openNextChapter(device)
  await renderRoute(device, 'NoteEditor', { target: TARGET })
  const field = await screen.findByLabelText('Your note')
  fault.pattern = /^insert/
  fireEvent.changeText(field, TEXT)
  await flushUpdates()
  return { device, fault }
}

async function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save note' }))
  await flushUpdates()
}

test('when a draft cannot be stored, says so and keeps the text', async () => {
  await typeNoteOnFullDisk()

  expect(await screen.findByText(/couldn’t store your draft/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen()
})

test('when a note cannot be stored, shows an error and keeps the text', async () => {
  await typeNoteOnFullDisk()

  await pressSave()

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen()
})

test('when space is freed after a failed save, saves the note on the next tap', async () => {
  const { device, fault } = await typeNoteOnFullDisk()
  await pressSave()
  await screen.findByText(/Something went wrong/)

  fault.pattern = null
  await pressSave()

  expect(await listNotes(device)).toMatchObject([{ text: TEXT }])
})

test('when a migration fails, shows the storage error and deletes nothing', async () => {
  const device = await createTestAccount()
  await writeNote(device, TARGET, TEXT)
  addMigration('DELETE FROM records', 'SELECT * FROM missing_table')

  await renderApp(device.services)

  expect(await screen.findByText('Your journal didn’t open')).toBeOnTheScreen()
  expect(await listNotes(device)).toMatchObject([{ text: TEXT }])
})

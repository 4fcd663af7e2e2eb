import { act, fireEvent, screen } from '@testing-library/react-native'
import {
  completeTasks,
  createTestAccount,
  listNotes,
  openNextChapter,
  readAgenda,
  sealDates,
  sealToday,
  TEST_STEM,
  writeNote,
} from '@test/harness'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'

const REFLECT_TASK = { taskId: 'task:book:1:1' }
const DO_TASK = { taskId: 'task:book:1:2' }

async function createOpenAccount(options: Parameters<typeof createTestAccount>[0] = {}) {
  const device = await createTestAccount(options)
  await openNextChapter(device)
  await device.run({ type: 'updateSettings', payload: { reminderOffered: true } })
  return device
}

async function typeNote(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Your note'), text)
  await flushUpdates()
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }))
  await flushUpdates()
}

describe('Today', () => {
  test('when no task is done, disables Seal Day', async () => {
    await renderRoute(await createOpenAccount(), 'Tabs')

    expect(await screen.findByRole('button', { name: 'Seal Day, after one task' })).toBeDisabled()
  })

  test('when it stays open overnight after a seal, shows the tasks and banner at 05:00', async () => {
    const device = await createOpenAccount()
    await sealDates(device, '2027-03-01', '2027-03-01')
    await renderRoute(device, 'Tabs')
    await screen.findByText('Next tasks tomorrow')

    act(() => device.setLocalTime('2027-03-02 05:00'))

    expect(await screen.findByText('Reflect task 2')).toBeOnTheScreen()
    expect(screen.getByText('“The sofa, by the charger.”')).toBeOnTheScreen()
  })

  test('when yesterday’s tasks were done but not sealed, offers to seal it', async () => {
    const device = await createOpenAccount()
    await completeTasks(device)
    device.setLocalTime('2027-03-02 09:00')

    await renderRoute(device, 'Tabs')

    expect(await screen.findByRole('button', { name: 'Seal yesterday' })).toBeOnTheScreen()
  })

  test('when the banner quotes a task note, does not date it to last night', async () => {
    const device = await createOpenAccount()
    await sealDates(device, '2027-03-01', '2027-03-01')
    device.setLocalTime('2027-03-02 09:00')

    await renderRoute(device, 'Tabs')

    expect(await screen.findByText('Yesterday you wrote')).toBeOnTheScreen()
  })

  test('when every task is skipped, keeps them in view', async () => {
    const device = await createOpenAccount()
    const { openTasks } = await readAgenda(device)
    for (const { id: taskId } of openTasks) {
      await device.run({ type: 'skipTask', payload: { taskId, date: '2027-03-01' } })
    }

    await renderRoute(device, 'Tabs')

    expect(await screen.findAllByText('Skipped')).toHaveLength(openTasks.length)
  })

  test('when the free chapter went to a stopped book, says that the next one waits', async () => {
    const device = await createTestAccount({ bookIds: ['book', 'other'] })
    device.setLocalTime('2027-04-01 09:00')
    await openNextChapter(device)
    const planId = (await readAgenda(device)).sections[0].plan.id
    await device.run({ type: 'stopBook', payload: { planId } })

    await renderRoute(device, 'Tabs')

    expect(await screen.findByText(/waiting for tomorrow/)).toBeOnTheScreen()
  })

  test('when the seal note has crisis wording, does not advertise Plus', async () => {
    const device = await createOpenAccount()
    device.setLocalTime('2027-03-14 21:00')
    await completeTasks(device)
    await sealToday(device)
    await writeNote(device, { type: 'day', id: 'day:2027-03-14' }, 'I want to kill myself.')

    await renderRoute(device, 'Tabs')
    await screen.findByText('You deserve a real person right now')

    expect(screen.queryByText('See what Plus adds')).toBeNull()
  })

  test('when there is no book, leads to Book Search', async () => {
    await renderRoute(await createTestAccount({ bookIds: [] }), 'Tabs')

    expect(await screen.findByRole('button', { name: 'Choose a book' })).toBeOnTheScreen()
  })
})

describe('a Reflect task', () => {
  test('when the note holds only the stem, disables saving', async () => {
    await renderRoute(await createOpenAccount(), 'Task', REFLECT_TASK)

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue(`${TEST_STEM} `)
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled()
  })

  test('when the process is killed after typing, restores the draft with the stem once', async () => {
    const device = await createOpenAccount()
    const view = await renderRoute(device, 'Task', REFLECT_TASK)
    const text = `${TEST_STEM} ${'the sofa. '.repeat(30)}`
    await typeNote(text)

    view.unmount()
    await device.relaunch()
    await renderRoute(device, 'Task', REFLECT_TASK)

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue(text)
  })

  test('when pasted text is over the limit, keeps all of it and disables saving', async () => {
    await renderRoute(await createOpenAccount(), 'Task', REFLECT_TASK)

    await typeNote('a'.repeat(2500))

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('a'.repeat(2500))
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled()
  })

  test('when Save is tapped twice, stores one note', async () => {
    const device = await createOpenAccount()
    await renderRoute(device, 'Task', REFLECT_TASK)
    await typeNote('The sofa.')
    const saveButton = screen.getByRole('button', { name: 'Save note' })

    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
    await screen.findByRole('button', { name: 'Next task' })

    expect(await listNotes(device)).toHaveLength(1)
  })

  test('when the note is saved offline, shows that the reply is pending', async () => {
    const device = await createOpenAccount()
    device.session.sync.status.setState({ isOnline: false })
    await renderRoute(device, 'Task', REFLECT_TASK)

    await typeNote('The sofa.')
    await pressButton('Save note')

    expect(await screen.findByText('Reply pending')).toBeOnTheScreen()
  })

  test('when the note has crisis wording, shows the support message', async () => {
    await renderRoute(await createOpenAccount(), 'Task', REFLECT_TASK)

    await typeNote('I don’t want to be alive any more')
    await pressButton('Save note')

    expect(await screen.findByText('You deserve a real person right now')).toBeOnTheScreen()
  })

  test('when it is made smaller, shows the two-minute instruction', async () => {
    await renderRoute(await createOpenAccount(), 'Task', REFLECT_TASK)

    await pressButton('Make it smaller')

    expect(screen.getByText('Name the room.')).toBeOnTheScreen()
  })
})

describe('a Do task', () => {
  test('when the previous task has a note, recalls it in the checklist', async () => {
    const device = await createOpenAccount()
    await writeNote(device, { type: 'task', id: REFLECT_TASK.taskId }, 'The sofa. Every night.')

    await renderRoute(device, 'Task', DO_TASK)

    expect(await screen.findByRole('checkbox', { name: /“The sofa\.”/ })).not.toBeChecked()
  })

  test('when Done is tapped with a note typed, saves the note too', async () => {
    const device = await createOpenAccount()
    await renderRoute(device, 'Task', DO_TASK)
    await pressButton('Add a note, if you like')
    await typeNote('Moved it.')

    await pressButton('Done')

    expect(await screen.findByText('That’s done')).toBeOnTheScreen()
    expect(await listNotes(device)).toMatchObject([{ text: 'Moved it.' }])
  })

  test('when it is skipped, earns nothing', async () => {
    const device = await createOpenAccount()
    await renderRoute(device, 'Task', DO_TASK)

    await pressButton('Skip')

    expect(await screen.findByText('Skipped')).toBeOnTheScreen()
    expect((await readAgenda(device)).day.points.body).toBe(0)
  })
})

test('when the changes to a note are undone by mistake, Redo returns the typed text', async () => {
  const device = await createOpenAccount()
  await writeNote(device, { type: 'task', id: REFLECT_TASK.taskId }, 'The sofa.')
  const [{ id: noteId }] = await listNotes(device)
  await renderRoute(device, 'NoteEditor', { noteId })
  await typeNote('The sofa, and the stairs.')
  await pressButton('Undo changes')

  await pressButton('Redo')

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('The sofa, and the stairs.')
})

test('when several books are active, Seal Day schedules the chosen one', async () => {
  const device = await createOpenAccount({ bookIds: ['book', 'other'] })
  await completeTasks(device)
  await renderRoute(device, 'SealDay', { date: '2027-03-01' })
  expect(await screen.findByRole('radio', { name: /Title of other/ })).toBeChecked()

  fireEvent.press(screen.getByRole('radio', { name: /Title of book/ }))
  await pressButton('Seal Day')

  const day = await device.read(({ records }) => records.get('day', 'day:2027-03-02'))
  expect(day.chapterIds).toEqual(['chapter:book:2'])
})

test('when a second seal note has crisis wording, Seal Day shows the support message', async () => {
  const device = await createOpenAccount()
  await completeTasks(device)
  await sealToday(device)
  await writeNote(device, { type: 'day', id: 'day:2027-03-01' }, 'From another device.')
  await renderRoute(device, 'SealDay', { date: '2027-03-01' })
  await typeNote('I want to kill myself.')

  await pressButton('Seal Day')

  expect(await screen.findByText('You deserve a real person right now')).toBeOnTheScreen()
})

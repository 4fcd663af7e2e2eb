import { screen } from '@testing-library/react-native'
import {
  completeTasks,
  createTestAccount,
  openNextChapter,
  readAgenda,
  sealDates,
  type TestDevice,
} from '@test/harness'
import { pressControl } from '@test/harness/pressControl'
import { renderRoute } from '@test/harness/renderApp'

const planId = 'plan:book'

const renderPlan = (device: TestDevice) => renderRoute(device, 'Plan', { planId })
const readPlan = (device: TestDevice) => device.read(({ records }) => records.get('plan', planId))

describe('opening a chapter', () => {
  it('when it is the day’s first and the device is offline, shows its tasks on Today', async () => {
    const device = await createTestAccount()
    device.services.connectivity.setConnected(false)
    await renderPlan(device)

    await pressControl('Open chapter 1')

    expect(await screen.findByText('Reflect task 1')).toBeOnTheScreen()
  })

  it('when a paid user confirms a second chapter, opens it', async () => {
    const device = await createTestAccount()
    await openNextChapter(device)
    await renderPlan(device)
    await pressControl(/Chapter 2 · Available/)
    await screen.findByText(/your second chapter today/)

    await pressControl('Open chapter 2')

    expect((await readAgenda(device)).sections).toHaveLength(2)
  })

  it('when a second chapter is confirmed offline, leaves it closed', async () => {
    const device = await createTestAccount()
    await openNextChapter(device)
    device.services.connectivity.setConnected(false)
    await renderPlan(device)
    await pressControl(/Chapter 2 · Available/)

    await pressControl('Open chapter 2')

    expect(await screen.findByText(/A second chapter needs a connection/)).toBeOnTheScreen()
    expect((await readPlan(device)).openedChapterCount).toBe(1)
  })

  it('when a free user has opened one today, shows the paywall', async () => {
    const device = await createTestAccount()
    device.setLocalTime('2027-03-20 09:00')
    await openNextChapter(device)
    await renderPlan(device)

    await pressControl(/Chapter 2 · Available/)

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen()
  })

  it('when a paid user has opened two today, says when the next one opens', async () => {
    const device = await createTestAccount()
    await openNextChapter(device)
    await openNextChapter(device)
    await renderPlan(device)

    await pressControl(/Chapter 3 · Available/)

    expect(await screen.findByText(/You can open this one on Tuesday/)).toBeOnTheScreen()
  })

  it('when the day is sealed, says so', async () => {
    const device = await createTestAccount()
    await sealDates(device, '2027-03-01', '2027-03-01')
    await renderPlan(device)

    await pressControl(/Chapter 3 · Available/)

    expect(await screen.findByText(/^Today is sealed/)).toBeOnTheScreen()
  })
})

describe('the plan', () => {
  it('when it has 60 chapters, renders only the rows near the viewport', async () => {
    await renderPlan(await createTestAccount({ chapterCount: 60 }))

    expect((await screen.findAllByText(/^Chapter \d+ · /)).length).toBeLessThan(30)
  })

  it('when a task of a finished chapter is chosen, opens that task', async () => {
    const device = await createTestAccount()
    await sealDates(device, '2027-03-01', '2027-03-01')
    device.setLocalTime('2027-03-02 09:00')
    await renderPlan(device)
    await pressControl(/Chapter 1 · Done/)

    await pressControl(/Do task 1/)

    expect(await screen.findByRole('heading', { name: 'That’s done' })).toBeOnTheScreen()
  })

  it('when a book is stopped and resumed, makes it active again', async () => {
    const device = await createTestAccount()
    await renderPlan(device)
    await pressControl('Stop this book')
    await pressControl('Stop for now')

    await pressControl('Resume this book')

    expect(await screen.findByRole('button', { name: 'Stop this book' })).toBeOnTheScreen()
  })

  it('when a book is resumed offline, leaves it stopped', async () => {
    const device = await createTestAccount()
    await device.run({ type: 'stopBook', payload: { planId } })
    device.services.connectivity.setConnected(false)
    await renderPlan(device)

    await pressControl('Resume this book')

    expect(await screen.findByText(/Resuming a book needs a connection/)).toBeOnTheScreen()
    expect((await readPlan(device)).stoppedAt).not.toBeNull()
  })
})

describe('book completion', () => {
  async function finishBook(noteTexts: string[]) {
    const device = await createTestAccount({ chapterCount: noteTexts.length })
    for (const [index, text] of noteTexts.entries()) {
      device.setLocalTime(`2027-03-0${index + 1} 20:00`)
      await completeTasks(device, text)
    }
    await renderRoute(device, 'BookCompletion', { planId })
    await screen.findByText('Your first note')
  }

  it('when the book is finished, counts its days and tasks', async () => {
    await finishBook(['The sofa.', 'The desk.'])

    expect(screen.getByLabelText('2 days')).toBeOnTheScreen()
    expect(screen.getByLabelText('4 tasks')).toBeOnTheScreen()
  })

  it('when the last note has crisis wording, quotes the one before it', async () => {
    await finishBook(['The sofa.', 'The desk.', 'I want to end my life'])

    expect(screen.getByText('The desk.')).toBeOnTheScreen()
    expect(screen.queryByText(/end my life/)).toBeNull()
  })

  it('when the book is finished, suggests one for the user’s first goal', async () => {
    await finishBook(['The sofa.'])

    expect(screen.getByRole('button', { name: 'Atomic Habits, James Clear' })).toBeOnTheScreen()
  })
})

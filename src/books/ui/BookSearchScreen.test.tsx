import { fireEvent, screen } from '@testing-library/react-native'
import { addTestBook, createTestAccount, type TestDevice } from '@test/harness'
import { pressControl } from '@test/harness/pressControl'
import { renderRoute } from '@test/harness/renderApp'

async function searchFor(device: TestDevice, text: string) {
  await renderRoute(device, 'BookSearch')
  fireEvent.changeText(await screen.findByLabelText('Title or author'), text)
  await screen.findByRole('heading', { name: 'Generate new' })
}

describe('BookSearchScreen', () => {
  it('when the field is empty, shows the shelves of the user’s goals first', async () => {
    const device = await createTestAccount({ bookIds: [], profile: { goals: ['money'] } })

    await renderRoute(device, 'BookSearch')

    const [firstShelf] = await screen.findAllByRole('heading', { name: /^For / })
    expect(firstShelf).toHaveTextContent('For your money')
  })

  it('when the query matches, lists catalog books and the text as typed', async () => {
    await searchFor(await createTestAccount({ bookIds: [] }), 'hab')

    expect(screen.getByRole('button', { name: 'Atomic Habits, James Clear' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^“hab”/ })).toBeOnTheScreen()
  })

  it('when the model does not know a typed book, says so and stores nothing', async () => {
    const device = await createTestAccount({ bookIds: [] })
    await searchFor(device, 'The Quiet Orchard')

    fireEvent.changeText(screen.getByLabelText('Author’s name'), 'Anonymous')
    await pressControl('Continue')

    expect(await screen.findByText('We don’t know this book well enough')).toBeOnTheScreen()
    expect(device.server.listRecords(device.userId, 'questionnaire')).toEqual([])
  })

  it('when the author is over the limit, says so and disables Continue', async () => {
    await searchFor(await createTestAccount({ bookIds: [] }), 'The Quiet Orchard')

    fireEvent.changeText(screen.getByLabelText('Author’s name'), 'a'.repeat(201))

    expect(screen.getByText('Keep the name to 200 characters.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
  })

  it('when the book has a plan, opens the plan', async () => {
    await searchFor(await createTestAccount({ bookIds: ['deep-work'] }), 'deep work')

    await pressControl('Deep Work, Cal Newport')

    expect(await screen.findByRole('button', { name: 'Stop this book' })).toBeOnTheScreen()
  })

  it('when a free user has an active book, opens the paywall for another', async () => {
    const device = await createTestAccount()
    device.setLocalTime('2027-03-20 09:00')
    await searchFor(device, 'deep work')

    await pressControl('Deep Work, Cal Newport')

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen()
  })

  it('when the user has many books, lists them a page at a time', async () => {
    const device = await createTestAccount({ bookIds: [] })
    for (let index = 0; index < 7; index++) {
      await addTestBook(device.server, device.userId, { bookId: `book-${index}`, chapterCount: 1 })
    }
    await device.sync()
    await renderRoute(device, 'BookSearch')
    await pressControl('Your books')
    expect(await screen.findAllByText(/^In progress/)).toHaveLength(5)

    await pressControl('Show more books')

    expect(screen.getAllByText(/^In progress/)).toHaveLength(7)
  })
})

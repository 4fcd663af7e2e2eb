import { fireEvent, screen } from '@testing-library/react-native'
import { completeTasks, createTestAccount } from '@test/harness'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'

test('when a crisis note is opened from the results, shows support in the same sheet', async () => {
  const device = await createTestAccount()
  await completeTasks(device, 'I want to kill myself.')
  await renderRoute(device, 'JournalSearch')
  fireEvent.changeText(screen.getByLabelText('Search your notes'), 'myself')

  fireEvent.press(await screen.findByRole('button', { name: /myself/ }))
  await flushUpdates()

  expect(await screen.findByText('You deserve a real person right now')).toBeOnTheScreen()
})

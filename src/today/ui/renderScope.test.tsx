import { fireEvent, screen } from '@testing-library/react-native'
import { createTestAccount, openNextChapter } from '@test/harness'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'

const listTextElements = () => screen.getAllByText(/./, { includeHiddenElements: true })

/** React gives an element new props exactly when it renders again. */
async function listRenderedTexts(action: () => void) {
  const previousProps = new Set(listTextElements().map((element) => element.props))
  action()
  await flushUpdates()
  await flushUpdates()
  return listTextElements()
    .filter((element) => !previousProps.has(element.props))
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''))
    .filter((text) => /\w/.test(text))
}

async function renderTask(taskId: string) {
  const device = await createTestAccount()
  await openNextChapter(device)
  await renderRoute(device, 'Task', { taskId })
  await screen.findByText('Make it smaller')
  await flushUpdates()
}

test('when a key is typed in a note, renders only the editor', async () => {
  await renderTask('task:book:1:1')
  await listRenderedTexts(() => fireEvent.changeText(screen.getByLabelText('Your note'), 'Sof'))

  const texts = await listRenderedTexts(() =>
    fireEvent.changeText(screen.getByLabelText('Your note'), 'Sofa'),
  )

  expect(texts.filter((text) => text !== 'Save note')).toEqual(['4 / 2,000'])
})

test('when a checklist item is ticked, renders only that row and its progress', async () => {
  await renderTask('task:book:1:2')
  const item = await screen.findByRole('checkbox', { name: 'Unplug the charger' })

  const texts = await listRenderedTexts(() => fireEvent.press(item))

  expect(texts).toEqual(['1/2', 'Unplug the charger'])
})

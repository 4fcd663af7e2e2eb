import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'
import { createContext, use } from 'react'
import { renderComponent } from '../test/renderComponent'
import { Text } from '../text/Text'
import { motion } from '../theme/motion'
import { Sheet } from './Sheet'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function pressAndroidBack() {
  fireEvent(screen.getByText('Delete?'), 'requestClose')
}

test('when closed, renders nothing', () => {
  renderComponent(<Sheet isOpen={false} title="Delete?" onClose={jest.fn()} />)
  expect(screen.toJSON()).toBeNull()
})

test('when open, gives its content the contexts of the caller', () => {
  const NameContext = createContext('missing')
  const Name = () => <Text>{use(NameContext)}</Text>
  renderComponent(
    <NameContext value="Seneca">
      <Sheet isOpen onClose={jest.fn()}>
        <Name />
      </Sheet>
    </NameContext>,
  )
  expect(screen.getByText('Seneca')).toBeOnTheScreen()
})

test('when Android back is pressed, calls onClose', () => {
  const onClose = jest.fn()
  renderComponent(<Sheet isOpen title="Delete?" onClose={onClose} />)
  pressAndroidBack()
  expect(onClose).toHaveBeenCalledTimes(1)
})

test('when the scrim is pressed, calls onClose', async () => {
  const onClose = jest.fn()
  renderComponent(<Sheet isOpen title="Delete?" onClose={onClose} />)
  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }))
  expect(onClose).toHaveBeenCalledTimes(1)
})

test('when not dismissible, ignores Android back', () => {
  const onClose = jest.fn()
  renderComponent(<Sheet isOpen isDismissible={false} title="Delete?" onClose={onClose} />)
  pressAndroidBack()
  expect(onClose).not.toHaveBeenCalled()
})

test('when the caller clears the content on close, keeps it while sliding out', () => {
  renderComponent(<Sheet isOpen title="Delete?" onClose={jest.fn()} />)
  screen.rerender(<Sheet isOpen={false} onClose={jest.fn()} />)
  expect(screen.queryByText('Delete?', { includeHiddenElements: true })).not.toBeNull()
})

test('when one sheet replaces another, opens it after the first has slid out', () => {
  const createSheets = (openTitle) => (
    <>
      {['First', 'Second'].map((title) => (
        <Sheet key={title} isOpen={title === openTitle} title={title} onClose={jest.fn()} />
      ))}
    </>
  )
  renderComponent(createSheets('First'))
  screen.rerender(createSheets('Second'))
  expect(screen.queryByText('Second')).toBeNull()

  act(() => jest.advanceTimersByTime(motion.durationMs.transition))
  expect(screen.getByText('Second')).toBeOnTheScreen()
})

describe('when a sheet opens while a sibling is open', () => {
  const createSheets = (isSecondOpen, onFirstClose = jest.fn()) => (
    <>
      <Sheet isOpen title="First" onClose={onFirstClose} />
      <Sheet isOpen={isSecondOpen} title="Second" onClose={jest.fn()} />
    </>
  )

  function rerenderAndFinishTransition(element) {
    screen.rerender(element)
    act(() => jest.advanceTimersByTime(motion.durationMs.transition))
  }

  test('mounts only the later one', () => {
    renderComponent(createSheets(false))
    rerenderAndFinishTransition(createSheets(true))
    expect(screen.getByText('Second')).toBeOnTheScreen()
    expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull()
  })

  test('does not call onClose of the earlier one', () => {
    const onFirstClose = jest.fn()
    renderComponent(createSheets(false, onFirstClose))
    rerenderAndFinishTransition(createSheets(true, onFirstClose))
    expect(onFirstClose).not.toHaveBeenCalled()
  })

  test('shows the earlier one again after the later one closes', () => {
    renderComponent(createSheets(true))
    rerenderAndFinishTransition(createSheets(false))
    expect(screen.getByText('First')).toBeOnTheScreen()
  })
})

test('when a sheet opens inside another, keeps both mounted', () => {
  renderComponent(
    <Sheet isOpen title="Outer" onClose={jest.fn()}>
      <Sheet isOpen title="Inner" onClose={jest.fn()} />
    </Sheet>,
  )
  act(() => jest.advanceTimersByTime(motion.durationMs.transition))
  expect(screen.getByText('Inner')).toBeOnTheScreen()
  expect(screen.getByText('Outer')).toBeOnTheScreen()
})

test('when an open sheet unmounts, lets the next one mount', () => {
  renderComponent(<Sheet key="first" isOpen title="First" onClose={jest.fn()} />)
  screen.rerender(<Sheet key="second" isOpen title="Second" onClose={jest.fn()} />)
  expect(screen.getByText('Second')).toBeOnTheScreen()
})

import { screen, userEvent } from '@testing-library/react-native'
import { impactAsync } from 'expo-haptics'
import { renderComponent } from '../test/renderComponent'
import { Button } from './Button'

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }))

beforeEach(() => jest.clearAllMocks())

async function pressButton(props) {
  const onPress = jest.fn()
  renderComponent(<Button label="Seal Day" onPress={onPress} {...props} />)
  await userEvent.press(screen.getByRole('button'))
  return onPress
}

test('when pressed, calls onPress without the event', async () => {
  expect(await pressButton({})).toHaveBeenCalledWith()
})

test.each(['isDisabled', 'isLoading'])('when %s is set, ignores a press', async (propName) => {
  expect(await pressButton({ [propName]: true })).not.toHaveBeenCalled()
})

test.each([
  ['primary', 1],
  ['outline', 0],
])('when the %s variant is pressed, plays %i haptics', async (variant, expectedCount) => {
  await pressButton({ variant })
  expect(impactAsync).toHaveBeenCalledTimes(expectedCount)
})

test('when disabled with a hint, includes the hint in its name', () => {
  renderComponent(
    <Button label="Seal Day" isDisabled disabledHint="after one task" onPress={jest.fn()} />,
  )
  expect(screen.getByRole('button', { name: 'Seal Day, after one task' })).toBeDisabled()
})

import { fireEvent, screen } from '@testing-library/react-native'
import { flushUpdates } from './renderApp'

/** Waits for a control and presses it. Of several matches, the last is the one in an open sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!)
  await flushUpdates()
}

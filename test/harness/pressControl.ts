import { configure, fireEvent, screen } from '@testing-library/react-native'
import { flushUpdates } from './renderApp'

// A press can run the real handlers and a sync, which outlast the default timeout on a busy machine.
configure({ asyncUtilTimeout: 10_000 })

/** Waits for a control and presses it. Of several matches, the last is the one in an open sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!)
  await flushUpdates()
}

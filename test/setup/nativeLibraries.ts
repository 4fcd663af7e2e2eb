// Imported before the console check, so that its cleanup unmounts while that check is still active.
import { configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'
import 'react-native-unistyles/mocks'
import { setUpTests } from 'react-native-reanimated'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}))

// FlashList 2.0.2's own jestSetup replaces FlashList with an export that the package no longer has.
// This is the remainder of that file: fixed layout measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}))

setUpTests()

// A screen runs real SQLite and handlers, which outlast the default timeout on a busy machine.
configure({ asyncUtilTimeout: 10_000 })

import * as Sentry from '@sentry/react-native'
import { DrizzleQueryError } from 'drizzle-orm/errors'
import { AppError } from '@domain/errors'
import { createCrashReporter } from './createCrashReporter'

const DSN = 'https://key@sentry.invalid/1'
const USER_TEXT = 'quarrelled with Imogen'

const mockEnvelopes = []

// The real SDK, with a transport that records each envelope instead of sending it.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native')
  const transport = () => ({
    send: async (envelope) => void mockEnvelopes.push(envelope),
    flush: async () => true,
  })
  return {
    ...sentry,
    init: jest.fn((options) =>
      sentry.init({ ...options, transport, enableNative: false, enableNativeNagger: false }),
    ),
  }
})

// The development symbolicator would query Metro.
jest.replaceProperty(globalThis, '__DEV__', false)

async function captureEvent(error) {
  createCrashReporter(DSN).reportError(error)
  await Sentry.flush()
  expect(mockEnvelopes).toHaveLength(1)
  const [, [[, event]]] = mockEnvelopes[0]
  return event
}

beforeEach(() => {
  mockEnvelopes.length = 0
  Sentry.init.mockClear()
})

test.each([undefined, null, ''])('when the DSN is %p, does not start Sentry', (dsn) => {
  createCrashReporter(dsn).reportError(new Error('Failure'))

  expect(Sentry.init).not.toHaveBeenCalled()
})

test.each([
  ['the message', new Error(USER_TEXT)],
  ['a SQL parameter', new DrizzleQueryError('insert into notes values (?)', [USER_TEXT])],
  ['the cause', new Error('Save failed', { cause: new Error(USER_TEXT) })],
  ['a message line shaped like a frame', new Error(`Today\n at ${USER_TEXT} (${USER_TEXT}:1:2)`)],
  ['a thrown object', { [USER_TEXT]: USER_TEXT }],
  ['a thrown string', USER_TEXT],
])('when user text is in %s, sends the report without it', async (_location, error) => {
  await captureEvent(error)

  expect(JSON.stringify(mockEnvelopes)).not.toContain('Imogen')
})

test('when a breadcrumb holds user text, sends the report without it', async () => {
  createCrashReporter(DSN)
  Sentry.addBreadcrumb({ category: 'console', message: USER_TEXT })

  await captureEvent(new Error('Failure'))

  expect(JSON.stringify(mockEnvelopes)).not.toContain('Imogen')
})

test('when an error has a Hermes stack, reports its type and bytecode position', async () => {
  const error = new TypeError(USER_TEXT)
  error.stack = `TypeError: ${USER_TEXT}\n    at saveNote (address at main.jsbundle:1:4200)`

  const event = await captureEvent(error)

  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: { frames: [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 4200 }] },
    },
  ])
})

test('when the error is an AppError, reports its code', async () => {
  const event = await captureEvent(new AppError('not-found', USER_TEXT))

  expect(event.exception.values).toMatchObject([{ type: 'AppError', value: 'not-found' }])
})

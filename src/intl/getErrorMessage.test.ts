import { AppError, ERROR_CODES, type ErrorCode } from '@domain/errors'
import { getErrorMessage } from './getErrorMessage'

it('when given each error code, returns a distinct sentence', () => {
  const messages = ERROR_CODES.map((code) => getErrorMessage(new AppError(code)))

  expect(new Set(messages).size).toBe(ERROR_CODES.length)
})

it('when the error is unexpected, omits its message', () => {
  expect(getErrorMessage(new Error('private note'))).toBe(
    'Something went wrong. Everything you saved is safe. Please try again.',
  )
})

it('when the code is unknown to this version, returns the general sentence', () => {
  expect(getErrorMessage(new AppError('future-code' as ErrorCode))).toMatch(/^Something went wrong/)
})

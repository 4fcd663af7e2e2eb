import { AppError } from '@domain/errors'

/** Rejects with `timeout` when `request` has not settled after `timeoutMs`. */
export function withTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('timeout', `No response within ${timeoutMs} ms`)),
      timeoutMs,
    )
    request.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

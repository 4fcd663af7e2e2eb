import { createRetryLoop } from './createRetryLoop'

const HOUR_MS = 3_600_000

beforeEach(() => {
  jest.useFakeTimers({ now: 0 })
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

const createFailingJob = () => jest.fn().mockRejectedValue(new Error('Job failed'))

test.each([
  [1, [0, 1, 3, 7, 15, 31, 63, 123, 183]],
  [0, [0, 0.5, 1.5, 3.5, 7.5, 15.5, 31.5, 61.5, 91.5]],
])('when the jitter is %d, doubles the delay up to its limit', async (jitter, expectedSeconds) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter)
  const runSeconds: number[] = []

  createRetryLoop(async () => {
    runSeconds.push(Date.now() / 1000)
    throw new Error('Job failed')
  }).request()
  await jest.advanceTimersByTimeAsync(HOUR_MS)

  expect(runSeconds.slice(0, expectedSeconds.length)).toEqual(expectedSeconds)
})

test('when a retry succeeds, schedules no other', async () => {
  const job = jest.fn().mockRejectedValueOnce(new Error('Job failed'))

  createRetryLoop(job).request()
  await jest.advanceTimersByTimeAsync(HOUR_MS)

  expect(job).toHaveBeenCalledTimes(2)
})

test('when it is requested during a delay, runs at once', async () => {
  const job = createFailingJob()
  const loop = createRetryLoop(job)
  loop.request()
  await loop.waitUntilIdle()

  loop.request()

  expect(job).toHaveBeenCalledTimes(2)
})

test('when it is requested several times during a run, runs once more', async () => {
  const job = jest.fn()
  const loop = createRetryLoop(job)

  for (let count = 0; count < 5; count++) loop.request()
  await loop.waitUntilIdle()

  expect(job).toHaveBeenCalledTimes(2)
})

test('when it is stopped during a failing run, does not retry', async () => {
  const job = createFailingJob()
  const loop = createRetryLoop(job)
  loop.request()

  loop.stop()
  await jest.advanceTimersByTimeAsync(HOUR_MS)

  expect(job).toHaveBeenCalledTimes(1)
})

import { composeOutput } from '@dev/fakes/createFakeContentGenerator'
import { findCatalogBook } from '@domain/books'
import { AppError } from '@domain/errors'
import { generateChapters, PLAN_TIMEOUT_MS } from './generateChapters'

const options = {
  concurrency: 4,
  book: findCatalogBook('atomic-habits'),
  reader: { age: 34, goals: ['habits'], circumstances: [], answers: [] },
}

/** A generator whose requests each take `durationMs` of fake time. */
function createSlowGenerator(durationMs) {
  const requestCounts = { active: 0, maxActive: 0 }
  const generate = ({ name, data, abortSignal }) => {
    requestCounts.active += 1
    requestCounts.maxActive = Math.max(requestCounts.maxActive, requestCounts.active)
    return new Promise((resolve, reject) => {
      setTimeout(() => resolve(composeOutput(name, data)), durationMs)
      abortSignal.addEventListener('abort', () => reject(new AppError('generation-failed')))
    }).finally(() => (requestCounts.active -= 1))
  }
  return { generate, requestCounts }
}

async function generateUntilTimeout(generator) {
  const result = generateChapters({ ...options, generator }).catch((error) => error)
  await jest.advanceTimersByTimeAsync(PLAN_TIMEOUT_MS)
  return result
}

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

test('when there are more chapters than concurrency, keeps that many requests in flight', async () => {
  const generator = createSlowGenerator(1000)

  await generateUntilTimeout(generator)

  expect(generator.requestCounts.maxActive).toBe(options.concurrency)
})

test('when the last round misses the deadline, its chapters take their fallback tasks', async () => {
  const chapters = await generateUntilTimeout(createSlowGenerator(12_000))

  expect(chapters.filter(({ fallbackTaskCount }) => fallbackTaskCount > 0)).toHaveLength(4)
})

test('when most chapters miss the deadline, rejects', async () => {
  expect(await generateUntilTimeout(createSlowGenerator(19_000))).toMatchObject({
    code: 'generation-failed',
  })
})

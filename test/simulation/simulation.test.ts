import fc from 'fast-check'
import { createTestServer, createTestServices } from '../harness'
import { type History, historyArbitrary } from './history'
import { runHistory } from './runHistory'

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 40)
const SEED = Number(process.env.HISTORY_SEED ?? 2027)
const TIMEOUT_PER_HISTORY_MS = 10_000

async function runOnMemoryStore(history: History) {
  const server = createTestServer()
  const userId = await server.createAccount()
  const { backend } = createTestServices(server, { userId })
  await runHistory({ server, store: server.store, userId, backend }, history)
}

test(
  `when two devices meet faults in ${HISTORY_COUNT} histories, keeps every invariant`,
  async () => {
    await fc.assert(fc.asyncProperty(historyArbitrary, runOnMemoryStore), {
      numRuns: HISTORY_COUNT,
      seed: SEED,
    })
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
)

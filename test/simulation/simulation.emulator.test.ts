import fc from 'fast-check'
import type { Backend } from '@/services'
import { runCallable } from '@functions/callables/runCallable'
import { createTestServer } from '../harness'
import { createEmulatorClient, emulatorStore } from '../harness/emulatorClients'
import { type History, historyArbitrary } from './history'
import { runHistory } from './runHistory'

const HISTORY_COUNT = 3
const SEED = 2028

/** The handlers run in this process, on the simulated clock. Reads go through the app's SDK client. */
async function runOnFirestore(history: History) {
  const client = createEmulatorClient()
  const userId = await client.signIn()
  const server = createTestServer()
  const services = { ...server.services, store: emulatorStore }
  const backend: Backend = {
    ...client.backend,
    call: (name, request) => runCallable(services, name, userId, request),
  }
  server.authUsers.set(userId, 'anonymous')
  await backend.call('createAccount', {
    age: 34,
    goals: ['habits'],
    aiConsent: true,
    timeZone: server.clock.getTimeZone(),
  })
  await runHistory({ server, store: emulatorStore, userId, backend }, history)
}

test('when two devices meet faults on the Firestore emulator, keeps every invariant', async () => {
  await fc.assert(fc.asyncProperty(historyArbitrary, runOnFirestore), {
    numRuns: HISTORY_COUNT,
    seed: SEED,
    // Shrinking would repeat the history hundreds of times.
    endOnFailure: true,
  })
}, 300_000)

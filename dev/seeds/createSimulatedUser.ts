import type { CallableName, CallableRequest, CallableResponse } from '@domain/api'
import { getZonedTimestamp } from '@domain/calendar'
import type { Action } from '@domain/commands'
import type { RecordSet } from '@domain/records'
import { runCallable } from '@functions/callables/runCallable'
import { DEFAULT_MODEL_CONCURRENCY } from '@functions/model'
import type { ServerServices } from '@functions/services/ServerServices'
import { type DocumentStore, readRecords } from '@functions/store'
import { createAdjustableClock } from '../fakes/createAdjustableClock'
import { createFakeContentGenerator } from '../fakes/createFakeContentGenerator'
import { createFakePurchaseVerifier } from '../fakes/createFakePurchaseVerifier'
import { createPurchaseLedger } from '../fakes/createPurchaseLedger'

/** One user of the real handlers, with a clock that the caller moves. */
export interface SimulatedUser {
  timeZone: string
  /** `time` is `HH:mm` in `timeZone`. The clock never passes `endTime`. */
  setTime(date: string, time: string): void
  createId(): string
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>
  /** Returns the id of the applied command, and throws if it is rejected. */
  applyAction(action: Action): Promise<string>
  readRecords(): RecordSet
}

interface SimulatedUserOptions {
  store: DocumentStore
  userId: string
  timeZone: string
  endTime: Date
}

export function createSimulatedUser({
  store,
  userId,
  timeZone,
  endTime,
}: SimulatedUserOptions): SimulatedUser {
  const clock = createAdjustableClock(endTime, timeZone)
  const services: ServerServices = {
    appleTokens: { revoke: async () => undefined },
    authDirectory: { getAuthProvider: async () => 'anonymous', deleteUser: async () => undefined },
    clock,
    contentGenerator: createFakeContentGenerator(),
    modelConcurrency: DEFAULT_MODEL_CONCURRENCY,
    purchaseVerifier: createFakePurchaseVerifier({ clock, ledger: createPurchaseLedger() }),
    store,
  }
  let idCount = 0

  function createId(): string {
    idCount += 1
    return `5eed0000-0000-4000-8000-${String(idCount).padStart(12, '0')}`
  }

  const call: SimulatedUser['call'] = (name, request) =>
    runCallable(services, name, userId, request)

  return {
    timeZone,
    createId,
    call,
    readRecords: () => readRecords(store, userId),

    setTime(date, time) {
      const timestamp = getZonedTimestamp(date, time, timeZone)
      clock.setTime(timestamp < endTime ? timestamp : endTime)
    },

    async applyAction(action) {
      const command = { ...action, id: createId(), occurredAt: clock.now().toISOString(), timeZone }
      const { outcomes } = await call('applyCommands', { commands: [command] })
      const rejection = outcomes[0]?.rejection
      if (rejection) throw new Error(`Seed command ${action.type} was rejected with ${rejection}`)
      return command.id
    },
  }
}

import { createAdjustableClock } from '@dev/fakes/createAdjustableClock'
import { createFakeContentGenerator } from '@dev/fakes/createFakeContentGenerator'
import { createFakePurchaseVerifier } from '@dev/fakes/createFakePurchaseVerifier'
import { createMemoryStore } from '@dev/fakes/createMemoryStore'
import { createPurchaseLedger } from '@dev/fakes/createPurchaseLedger'
import type { CallableName, CallableRequest } from '@domain/api'
import type { RecordOfType, RecordType, User } from '@domain/records'
import { runCallable } from '@functions/callables/runCallable'
import type { ServerServices } from '@functions/services/ServerServices'
import { getRecordPath, readRecords, type RecordDocument } from '@functions/store'

export type TestServer = ReturnType<typeof createTestServer>

/** The real handlers over a memory store, the fake model and an adjustable clock. */
export function createTestServer(overrides: Partial<Omit<ServerServices, 'clock' | 'store'>> = {}) {
  const clock = createAdjustableClock()
  const store = createMemoryStore()
  const ledger = createPurchaseLedger()
  const authUsers = new Map<string, User['authProvider']>()
  const revokedAppleCodes: string[] = []
  let userCount = 0

  const services: ServerServices = {
    appleTokens: { revoke: async (code) => void revokedAppleCodes.push(code) },
    authDirectory: {
      getAuthProvider: async (userId) => authUsers.get(userId) ?? null,
      deleteUser: async (userId) => void authUsers.delete(userId),
    },
    clock,
    contentGenerator: createFakeContentGenerator(),
    modelConcurrency: 8,
    purchaseVerifier: createFakePurchaseVerifier({ clock, ledger }),
    store,
    ...overrides,
  }

  function call<Name extends CallableName>(userId: string | null, name: Name, data: unknown) {
    return runCallable(services, name, userId, data)
  }

  function createAuthUser() {
    const userId = `user-${++userCount}`
    authUsers.set(userId, 'anonymous')
    return userId
  }

  function listRecordDocuments(userId: string) {
    return store.listDocuments(getRecordPath(userId, '')).map(([, data]) => data as RecordDocument)
  }

  return {
    authUsers,
    call,
    clock,
    createAuthUser,
    /** The uid that holds each identity provider's ID token. */
    identities: new Map<string, string>(),
    ledger,
    listRecordDocuments,
    revokedAppleCodes,
    services,
    store,

    /** Creates an auth user and an account, and returns the uid. */
    async createAccount(request: Partial<CallableRequest<'createAccount'>> = {}) {
      const userId = createAuthUser()
      const defaults = { age: 34, goals: ['habits', 'stoicism'], aiConsent: true }
      await call(userId, 'createAccount', {
        ...defaults,
        timeZone: clock.getTimeZone(),
        ...request,
      })
      return userId
    },

    readRecords: (userId: string) => readRecords(store, userId),

    listRecords<Type extends RecordType>(userId: string, type: Type) {
      return listRecordDocuments(userId)
        .map((document) => document.record)
        .filter((record): record is RecordOfType<Type> => record.type === type)
    },
  }
}

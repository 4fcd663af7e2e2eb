import type { Firestore } from 'firebase-admin/firestore'
import { HttpsError, type HttpsFunction, onCall } from 'firebase-functions/https'
import type { Clock } from '@domain/calendar'
import { SEEDS } from '../seeds/seeds'
import { createLedgerStorage } from './createLedgerStorage'
import type { DevCallables } from './devProtocol'
import { writeSeed } from './writeSeed'

type Request<Name extends keyof DevCallables> = DevCallables[Name]['request']

export function createDevCallables(
  firestore: Firestore,
  clock: Clock,
): Record<keyof DevCallables, HttpsFunction> {
  const ledgerStorage = createLedgerStorage(firestore)

  return {
    devLoadSeed: onCall<Request<'devLoadSeed'>>({ timeoutSeconds: 120 }, ({ auth, data }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'devLoadSeed requires an ID token')
      return writeSeed(firestore, {
        ...SEEDS[data.seedName],
        userId: auth.uid,
        endTime: clock.now(),
        timeZone: data.timeZone,
      })
    }),

    devReadLedger: onCall<Request<'devReadLedger'>>(({ data }) => ledgerStorage.getItem(data.key)),

    devWriteLedger: onCall<Request<'devWriteLedger'>>(({ data }) =>
      ledgerStorage.setItem(data.key, data.value),
    ),
  }
}

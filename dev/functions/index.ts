import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { createAuthDirectory } from '@functions/account/createAuthDirectory'
import { createModelServices } from '@functions/configuration/createModelServices'
import { createFunctions } from '@functions/createFunctions'
import type { ServerServices } from '@functions/services/ServerServices'
import { createFirestoreStore } from '@functions/store/createFirestoreStore'
import { createFakeContentGenerator } from '../fakes/createFakeContentGenerator'
import { createFakePurchaseVerifier } from '../fakes/createFakePurchaseVerifier'
import { createPurchaseLedger } from '../fakes/createPurchaseLedger'
import { applyModelMode } from './applyModelMode'
import { createDevCallables } from './createDevCallables'
import { createLedgerStorage } from './createLedgerStorage'
import { getRequestControls, withRequestControls } from './requestControls'

// These functions accept fake receipts and a client's clock, so they must never be deployed.
if (process.env.FUNCTIONS_EMULATOR !== 'true') {
  throw new Error('The dev functions require FUNCTIONS_EMULATOR=true')
}

initializeApp()

const firestore = getFirestore()
const clock = { now: (): Date => new Date(Date.now() + getRequestControls().clockOffsetMs) }
const ledger = createPurchaseLedger(createLedgerStorage(firestore))
const { contentGenerator, modelConcurrency } = createModelServices(process.env)
const generator = process.env.MODEL_BASE_URL ? contentGenerator : createFakeContentGenerator()

function getServices(): ServerServices {
  return {
    appleTokens: { revoke: async () => undefined },
    authDirectory: createAuthDirectory(getAuth()),
    clock,
    contentGenerator: applyModelMode(generator, getRequestControls().modelMode),
    modelConcurrency,
    purchaseVerifier: createFakePurchaseVerifier({ clock, ledger }),
    store: createFirestoreStore(firestore),
  }
}

// Firebase serves every export of this module, so new callables need no change here.
module.exports = withRequestControls({
  ...createFunctions(getServices),
  ...createDevCallables(firestore, clock),
})

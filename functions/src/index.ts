import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { defineSecret } from 'firebase-functions/params'
import { createAuthDirectory } from './account/createAuthDirectory'
import { createModelServices } from './configuration/createModelServices'
import { createFunctions } from './createFunctions'
import {
  appleRedirect,
  createAppleTokens,
  createPurchaseVerifier,
  createResumeDeletions,
  membershipSecrets,
} from './membership/production'
import type { ServerServices } from './services/ServerServices'
import { createFirestoreStore } from './store/createFirestoreStore'

initializeApp()

// A secret reaches `process.env` only in the functions that list it.
const secrets = [defineSecret('MODEL_API_KEY'), ...membershipSecrets]

// Built while the instance starts, so that an invalid model setting stops it and is named.
const commonServices = {
  ...createModelServices(process.env),
  authDirectory: createAuthDirectory(getAuth()),
  clock: { now: (): Date => new Date() },
  store: createFirestoreStore(getFirestore()),
}

let services: ServerServices | undefined

function getServices(): ServerServices {
  services ??= {
    ...commonServices,
    appleTokens: createAppleTokens(),
    purchaseVerifier: createPurchaseVerifier(commonServices.clock),
  }
  return services
}

// Firebase deploys every export of this module, so a new callable needs no change here.
module.exports = {
  ...createFunctions(getServices, { secrets }),
  appleRedirect,
  resumeDeletions: createResumeDeletions(() => commonServices),
}

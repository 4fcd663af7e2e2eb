import { AppStoreServerAPIClient } from '@apple/app-store-server-library'
import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params'
import { GoogleAuth } from 'google-auth-library'
import type { Clock } from '@domain/calendar'
import type { AppleTokens, PurchaseVerifier } from '../../services/ServerServices'
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate'
import { createAppleTokenClient } from './createAppleTokenClient'
import { createAppStoreVerifier } from './createAppStoreVerifier'
import { createPlayStoreVerifier } from './createPlayStoreVerifier'

// docs/accounts.md describes each parameter.
const applicationId = defineString('APPLICATION_ID')
const acceptsTestPurchases = defineBoolean('ACCEPT_TEST_PURCHASES', { default: false })
const appStoreAppId = defineInt('APP_STORE_APP_ID')
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID')
const appStoreKeyId = defineString('APP_STORE_KEY_ID')
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY')
const appleTeamId = defineString('APPLE_TEAM_ID')
const appleServicesId = defineString('APPLE_SERVICES_ID')
const appleRedirectUrl = defineString('APPLE_REDIRECT_URL')
const appleSignInKeyId = defineString('APPLE_SIGN_IN_KEY_ID')
const appleSignInPrivateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY')

/** The secrets that the two factories below read. */
export const membershipSecrets = [appStorePrivateKey, appleSignInPrivateKey]

/** Authenticates as the functions' service account, and caches the access token. */
const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' })

export function createPurchaseVerifier(clock: Clock): PurchaseVerifier {
  const verifiers = {
    appStore: createAppStoreVerifier({
      acceptsTestPurchases: acceptsTestPurchases.value(),
      appAppleId: appStoreAppId.value(),
      bundleId: applicationId.value(),
      clock,
      createClient: (environment) =>
        new AppStoreServerAPIClient(
          appStorePrivateKey.value(),
          appStoreKeyId.value(),
          appStoreIssuerId.value(),
          applicationId.value(),
          environment,
        ),
      rootCertificate: APPLE_ROOT_CERTIFICATE,
    }),
    playStore: createPlayStoreVerifier({
      acceptsTestPurchases: acceptsTestPurchases.value(),
      apiUrl: 'https://androidpublisher.googleapis.com',
      clock,
      getAccessToken: async () => (await googleAuth.getAccessToken()) ?? '',
      packageName: applicationId.value(),
    }),
  }
  return { verify: (receipt) => verifiers[receipt.store].verify(receipt) }
}

export function createAppleTokens(): AppleTokens {
  return createAppleTokenClient({
    apiUrl: 'https://appleid.apple.com',
    keyId: appleSignInKeyId.value(),
    privateKey: appleSignInPrivateKey.value(),
    redirectUrl: appleRedirectUrl.value(),
    servicesId: appleServicesId.value(),
    teamId: appleTeamId.value(),
  })
}

import AsyncStorage from '@react-native-async-storage/async-storage'
import { applicationId } from 'expo-application'
import { randomUUID } from 'expo-crypto'
import { getReactNativePersistence } from 'firebase/auth'
import { Platform } from 'react-native'
import { createFirebaseAuthentication } from '../firebase/createFirebaseAuthentication'
import { createFirebaseBackend } from '../firebase/createFirebaseBackend'
import { createFirebaseConnection } from '../firebase/createFirebaseConnection'
import type { CrashReporter, Services } from '../Services'
import { createAccelerometerTilt } from './createAccelerometerTilt'
import { createDeviceClock } from './createDeviceClock'
import { createDeviceLinks } from './createDeviceLinks'
import { createFileSharing } from './createFileSharing'
import { createIdentityProvider } from './createIdentityProvider'
import { createNetworkConnectivity } from './createNetworkConnectivity'
import { createNotificationReminders } from './createNotificationReminders'
import { createOpSqliteStorage } from './createOpSqliteStorage'
import { createStoreBilling } from './createStoreBilling'
import { createWidgetStorage } from './createWidgetStorage'
import { NativeTimePicker } from './NativeTimePicker'
import type { BuildConfiguration } from './readBuildConfiguration'

export function createProductionServices(
  build: BuildConfiguration,
  crashReporter: CrashReporter,
): Services {
  const isIos = Platform.OS === 'ios'
  const connection = createFirebaseConnection({
    firebaseOptions: {
      apiKey: build.FIREBASE_API_KEY,
      appId: build.FIREBASE_APP_ID,
      projectId: build.FIREBASE_PROJECT_ID,
    },
    storage: AsyncStorage,
    createPersistence: getReactNativePersistence,
  })

  return {
    authentication: createFirebaseAuthentication(connection),
    backend: createFirebaseBackend(connection),
    billing: createStoreBilling(),
    clock: createDeviceClock(),
    configuration: {
      aiProviderName: build.AI_PROVIDER_NAME,
      termsUrl: build.TERMS_URL,
      privacyUrl: build.PRIVACY_URL,
      subscriptionsUrl: isIos
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?package=${applicationId}`,
    },
    connectivity: createNetworkConnectivity(),
    crashReporter,
    createId: randomUUID,
    identityProvider: createIdentityProvider({
      appleServicesId: build.APPLE_SERVICES_ID,
      appleRedirectUrl: build.APPLE_REDIRECT_URL,
      googleClientId: isIos ? build.GOOGLE_IOS_CLIENT_ID : build.GOOGLE_ANDROID_CLIENT_ID,
    }),
    keyValueStorage: AsyncStorage,
    links: createDeviceLinks(),
    reminders: createNotificationReminders(),
    sharing: createFileSharing(),
    sqlStorage: createOpSqliteStorage(),
    tilt: createAccelerometerTilt(),
    TimePicker: NativeTimePicker,
    widgetStorage: createWidgetStorage(),
  }
}

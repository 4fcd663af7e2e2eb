import Constants from 'expo-constants'
import { getReactNativePersistence } from 'firebase/auth'
import { registerAndroidWidget } from '@/services/native/androidWidget'
import { createAccelerometerTilt } from '@/services/native/createAccelerometerTilt'
import { createDeviceLinks } from '@/services/native/createDeviceLinks'
import { createFileSharing } from '@/services/native/createFileSharing'
import { createOpSqliteStorage } from '@/services/native/createOpSqliteStorage'
import { createWidgetStorage } from '@/services/native/createWidgetStorage'
import { NativeTimePicker } from '@/services/native/NativeTimePicker'
import { LOOPBACK_HOST } from '../ports'
import type { PlatformServices } from './PlatformServices'

registerAndroidWidget()

export function createPlatformServices(): PlatformServices {
  return {
    services: {
      links: createDeviceLinks(),
      sharing: createFileSharing(),
      sqlStorage: createOpSqliteStorage(),
      tilt: createAccelerometerTilt(),
      TimePicker: NativeTimePicker,
      widgetStorage: createWidgetStorage(),
    },
    // The emulators run on the machine that serves the bundle.
    emulatorHost: Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST,
    createPersistence: getReactNativePersistence,
    previewFakes: null,
  }
}

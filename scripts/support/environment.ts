import path from 'node:path'
import { LOOPBACK_HOST, PORT_OFFSET, ports, PROJECT_ID } from '../../dev/ports'

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

export const expoEnvironment = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
}

export const devAppEnvironment = {
  ...expoEnvironment,
  EXPO_PUBLIC_PORT_OFFSET: String(PORT_OFFSET),
}

/** Points the Admin SDK and the rules test library at this checkout's emulators. */
export const emulatorClientEnvironment = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
}

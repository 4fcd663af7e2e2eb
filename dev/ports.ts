/** The `demo-` prefix stops the Firebase CLI and SDKs from reaching any real project. */
export const PROJECT_ID = 'demo-heartwood'

export const LOOPBACK_HOST = '127.0.0.1'

// The last digits differ, so no two ports collide across offsets that are multiples of 100.
const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  metro: 8081,
  staticServer: 8082,
  hub: 4402,
  logging: 4403,
  eventarc: 4404,
  tasks: 4405,
  firestoreWebSocket: 4406,
}

export type Ports = typeof BASE_PORTS

// Scripts and tests read HEARTWOOD_PORT_OFFSET; the app bundle only receives EXPO_PUBLIC_ values.
export const PORT_OFFSET = Number(
  process.env.HEARTWOOD_PORT_OFFSET ?? process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0,
)

export const ports = Object.fromEntries(
  Object.entries(BASE_PORTS).map(([name, port]) => [name, port + PORT_OFFSET]),
) as Ports

import { createWriteStream } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { LOOPBACK_HOST, PORT_OFFSET, ports, PROJECT_ID } from '../../dev/ports'
import { ROOT_DIRECTORY } from './environment'
import { buildDevFunctions } from './functionsBundle'
import { assertInstalled, assertPortsAvailable } from './prerequisites'
import { type StartedProcess, startProcess } from './processes'

const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const

const LOG_FILE = 'emulators.log'

const EMULATOR_ENVIRONMENT = {
  // Function discovery writes to a file instead of listening on every network interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Without a limit, each concurrent call starts another worker process.
  FUNCTIONS_EMULATOR_PARALLEL: '3',
  JAVA_TOOL_OPTIONS: '-Xmx768m -XX:+UseSerialGC',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
}

interface EmulatorOptions {
  /** Data is imported from this directory and exported to it on exit. Without it, none is kept. */
  dataDirectory?: string
  /** Receives each line that the emulators log once they are ready. */
  onLogLine?: (line: string) => void
}

/** Writes firebase.dev.json with this checkout's ports, and returns the path of the copy. */
async function writeEmulatorConfig(): Promise<string> {
  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'))
  for (const name of EMULATOR_NAMES) {
    config.emulators[name] = { host: LOOPBACK_HOST, port: ports[name] }
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebSocket
  // The CLI resolves the configuration's paths from its directory, so the copy stays in the root.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${PORT_OFFSET}.generated.json`)
  await writeFile(configPath, JSON.stringify(config, null, 2))
  return configPath
}

function waitUntilReady(
  { child, exit }: StartedProcess,
  onLogLine: EmulatorOptions['onLogLine'],
): Promise<void> {
  const logStream = createWriteStream(path.join(ROOT_DIRECTORY, LOG_FILE))
  let isReady = false
  return new Promise((resolve, reject) => {
    const handleLine = (line: string): void => {
      logStream.write(`${line}\n`)
      if (isReady) {
        onLogLine?.(line)
      } else if (line.includes('All emulators ready')) {
        isReady = true
        resolve()
      } else if (/Error: |Failed to load function/.test(line)) {
        reject(new Error(`The emulators did not start (see ${LOG_FILE}): ${line}`))
      }
    }
    for (const input of [child.stdout, child.stderr]) {
      if (input) createInterface({ input }).on('line', handleLine)
    }
    exit.then(() => reject(new Error(`The emulators exited (see ${LOG_FILE}).`)), reject)
  })
}

/** Starts the Auth, Firestore and Functions emulators, which stop when the script ends. */
export async function startEmulators({
  dataDirectory,
  onLogLine,
}: EmulatorOptions = {}): Promise<StartedProcess> {
  assertInstalled('java', 'Java')
  assertInstalled('firebase', 'The Firebase CLI')
  await assertPortsAvailable([...EMULATOR_NAMES, 'firestoreWebSocket'])
  await buildDevFunctions()

  // The CLI finds its hub through a file in TMPDIR that is named after the project alone.
  const temporaryDirectory = path.join(tmpdir(), `heartwood-${PORT_OFFSET}`)
  await mkdir(temporaryDirectory, { recursive: true })

  const parameters = ['emulators:start', '--only', 'auth,firestore,functions']
  parameters.push('--project', PROJECT_ID, '--config', await writeEmulatorConfig())
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true })
    parameters.push('--import', dataDirectory, '--export-on-exit')
  }

  console.log('Starting the Firebase emulators...')
  const emulators = startProcess('firebase', parameters, {
    // In its own process group the CLI receives only our SIGINT; a second one aborts the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...EMULATOR_ENVIRONMENT, TMPDIR: temporaryDirectory },
  })
  await waitUntilReady(emulators, onLogLine)
  return emulators
}

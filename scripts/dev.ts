import path from 'node:path'
import { ports } from '../dev/ports'
import { startEmulators } from './support/emulators'
import { devAppEnvironment, ROOT_DIRECTORY } from './support/environment'
import { watchDevFunctions } from './support/functionsBundle'
import { assertPortsAvailable } from './support/prerequisites'
import { startProcess } from './support/processes'
import { addCleanup, runScript } from './support/runScript'

// The Functions emulator logs these for every call.
const ROUTINE_LOG_PATTERN = /Beginning execution|Finished "|request verification passed/

void runScript(async (expoParameters) => {
  await assertPortsAvailable(['metro'])
  const emulators = await startEmulators({
    dataDirectory: path.join(ROOT_DIRECTORY, '.emulator-data'),
    onLogLine: (line) => {
      if (!ROUTINE_LOG_PATTERN.test(line)) console.log(line)
    },
  })
  addCleanup(async () => console.log('Saving the emulator data...'))
  await watchDevFunctions()

  const metro = startProcess(
    'expo',
    [
      'start',
      'dev',
      '--dev-client',
      '--localhost',
      '--port',
      String(ports.metro),
      ...expoParameters,
    ],
    // Binds `localhost` to 127.0.0.1, the address that `adb reverse` forwards to.
    { env: { ...devAppEnvironment, NODE_OPTIONS: '--dns-result-order=ipv4first' } },
  )
  // In a terminal Metro reads Ctrl-C as a key press and exits, which ends this script too.
  const exitCode = await Promise.race([metro.exit, emulators.exit])
  if (exitCode) throw new Error(`Metro or the emulators exited with code ${exitCode}.`)
})

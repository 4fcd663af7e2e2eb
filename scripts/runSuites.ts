// Usage: runSuites.ts <suite>[,<suite>...] [parameters for the test runner]
import { startEmulators } from './support/emulators'
import { emulatorClientEnvironment } from './support/environment'
import { buildDevFunctions } from './support/functionsBundle'
import { getChromiumPath } from './support/prerequisites'
import { runCommand } from './support/processes'
import { runScript } from './support/runScript'
import { exportWebPreview, isWebPreviewServed, serveWebPreview } from './support/webPreview'

const SUITES = {
  emulator: { command: 'jest', parameters: ['--config=test/config/jest.emulator.config.js'] },
  e2e: { command: 'playwright', parameters: ['test', '--project=e2e'] },
  screenshots: { command: 'playwright', parameters: ['test', '--project=screenshots'] },
}

void runScript(async ([suiteNames = '', ...runnerParameters]) => {
  const suites = suiteNames.split(',').map((name) => SUITES[name as keyof typeof SUITES])
  const needsBrowser = suites.some(({ command }) => command === 'playwright')
  // Throws before the slow steps when Chromium is missing.
  if (needsBrowser) getChromiumPath()

  if (await isWebPreviewServed()) {
    await buildDevFunctions()
  } else {
    await startEmulators()
    await serveWebPreview()
  }
  if (needsBrowser) await exportWebPreview()

  for (const { command, parameters } of suites) {
    await runCommand(command, [...parameters, ...runnerParameters], emulatorClientEnvironment)
  }
})

import { startEmulators } from './support/emulators'
import { assertPortsAvailable } from './support/prerequisites'
import { runScript } from './support/runScript'
import { PREVIEW_URL, serveWebPreview } from './support/webPreview'

void runScript(async () => {
  await assertPortsAvailable(['staticServer'])
  const emulators = await startEmulators()
  // Test runs take a responding static server to mean that the emulators are ready.
  await serveWebPreview()
  console.log(`Ready at ${PREVIEW_URL}. Test runs now reuse these servers; Ctrl-C stops them.`)
  throw new Error(`The emulators exited with code ${await emulators.exit}.`)
})

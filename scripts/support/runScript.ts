const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const

const cleanups: (() => Promise<unknown>)[] = []

/** Registers a step that runs when the script ends for any reason, latest registration first. */
export function addCleanup(cleanup: () => Promise<unknown>): void {
  cleanups.push(cleanup)
}

/** Runs `main` until it settles or a stop signal arrives, then runs the cleanups and exits. */
export async function runScript(main: (parameters: string[]) => Promise<void>): Promise<void> {
  // The listeners stay attached, so that a repeated Ctrl-C cannot interrupt the cleanups.
  const interruption = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(130))
  })
  let exitCode: number
  try {
    exitCode = await Promise.race([main(process.argv.slice(2)).then(() => 0), interruption])
  } catch (error) {
    console.error(error instanceof Error ? error.message : error)
    exitCode = 1
  }
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup()
  process.exit(exitCode)
}

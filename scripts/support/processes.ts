import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { ROOT_DIRECTORY } from './environment'
import { addCleanup } from './runScript'

type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> }

export interface StartedProcess {
  child: ChildProcess
  /** Resolves with the exit code, or with null when a signal ended the process. */
  exit: Promise<number | null>
}

/** Starts a process that receives one SIGINT when the script ends. `env` extends `process.env`. */
export function startProcess(
  command: string,
  parameters: string[],
  { env, ...options }: ProcessOptions = {},
): StartedProcess {
  const child = spawn(command, parameters, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  })
  const exit = once(child, 'exit').then(([exitCode]) => exitCode as number | null)
  addCleanup(async () => {
    child.kill('SIGINT')
    await Promise.allSettled([exit])
  })
  return { child, exit }
}

/** Runs a command to completion, and throws unless its exit code is 0. */
export async function runCommand(
  command: string,
  parameters: string[],
  env: Record<string, string> = {},
): Promise<void> {
  const exitCode = await startProcess(command, parameters, { env }).exit
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}.`)
}

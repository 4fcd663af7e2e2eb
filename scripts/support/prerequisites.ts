import { existsSync } from 'node:fs'
import { createServer } from 'node:net'
import path from 'node:path'
import { LOOPBACK_HOST, type Ports, ports } from '../../dev/ports'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

function findOnPath(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, command))
    .find((candidate) => existsSync(candidate))
}

export function assertInstalled(command: string, productName: string): void {
  if (findOnPath(command)) return
  throw new Error(`${productName} is required, but "${command}" is not on PATH. See README.md.`)
}

export function getChromiumPath(): string {
  const chromiumPath = process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findOnPath).find(Boolean)
  if (chromiumPath && existsSync(chromiumPath)) return chromiumPath
  throw new Error('Chromium is required: put it on PATH or set CHROMIUM_PATH to its executable.')
}

function isPortAvailable(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
    server.once('error', () => resolve(false))
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)))
  })
}

export async function assertPortsAvailable(names: readonly (keyof Ports)[]): Promise<void> {
  for (const name of names) {
    if (await isPortAvailable(ports[name])) continue
    throw new Error(
      `Port ${ports[name]} (${name}) is in use: free it, or set HEARTWOOD_PORT_OFFSET to another multiple of 100.`,
    )
  }
}

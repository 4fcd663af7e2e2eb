import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import path from 'node:path'
import { LOOPBACK_HOST, ports } from '../../dev/ports'
import { devAppEnvironment, ROOT_DIRECTORY } from './environment'
import { assertPortsAvailable } from './prerequisites'
import { runCommand } from './processes'

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${ports.staticServer}`

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist')
const CHECKOUT_PATH = '/__checkout'

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
}

/** Exports dev/ in development mode, in which React still logs its warnings. */
export function exportWebPreview(): Promise<void> {
  return runCommand(
    'expo',
    ['export', '--dev', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, 'dev'],
    devAppEnvironment,
  )
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { pathname } = new URL(request.url ?? '/', PREVIEW_URL)
  if (pathname === CHECKOUT_PATH) return void response.end(ROOT_DIRECTORY)
  if (pathname === '/favicon.ico') return void response.writeHead(204).end()

  // A path without an extension is a route of the app. Normalising drops any leading "..".
  const filePath = path.extname(pathname) ? decodeURIComponent(pathname) : '/index.html'
  const content = await readFile(path.join(EXPORT_DIRECTORY, path.posix.normalize(filePath)))
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream'
  response.writeHead(200, { 'Content-Type': contentType }).end(content)
}

export async function serveWebPreview(): Promise<void> {
  await assertPortsAvailable(['staticServer'])
  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.writeHead(404).end())
  })
  await once(server.listen(ports.staticServer, LOOPBACK_HOST), 'listening')
}

/** Returns whether `npm run e2e:serve` is running for this checkout. */
export function isWebPreviewServed(): Promise<boolean> {
  return fetch(PREVIEW_URL + CHECKOUT_PATH, { signal: AbortSignal.timeout(5000) }).then(
    async (response) => (await response.text()) === ROOT_DIRECTORY,
    () => false,
  )
}

import { once } from 'node:events'
import { createServer, type IncomingHttpHeaders } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

export interface RecordedRequest {
  method: string
  path: string
  headers: IncomingHttpHeaders
  body: string
}

const closeFunctions: (() => void)[] = []

afterEach(() => closeFunctions.splice(0).forEach((close) => close()))

/** Serves JSON on 127.0.0.1 until the test ends. */
export async function startLoopbackServer(
  respond: (request: RecordedRequest) => { status?: number; json?: object },
) {
  const requests: RecordedRequest[] = []
  const server = createServer(async (request, response) => {
    const { method = '', url: path = '', headers } = request
    const recordedRequest = { method, path, headers, body: await text(request) }
    requests.push(recordedRequest)
    const { status = 200, json = {} } = respond(recordedRequest)
    response.writeHead(status, { connection: 'close' }).end(JSON.stringify(json))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  closeFunctions.push(() => server.close())
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests }
}

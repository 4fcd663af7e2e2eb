import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { setTimeout as delay } from 'node:timers/promises'
import { composeOutput } from '@dev/fakes/createFakeContentGenerator'
import type { ContentGenerator } from '@functions/model'
import {
  type ChatCompletionsSettings,
  createChatCompletionsGenerator,
} from '@functions/model/createChatCompletionsGenerator'

const CHARACTERS_PER_TOKEN = 4

export interface ModelRequest {
  /** The name of the output schema. */
  name: string
  instructions: string
  /** The user message, parsed. */
  data: any
  body: any
  url: string
  authorization: string | undefined
}

/** An empty object answers with the fake generator's output. */
export interface ModelResponse {
  /** Sent as JSON text. */
  output?: unknown
  /** Sent as it is, in place of `output`. */
  content?: string
  finishReason?: 'stop' | 'length'
  /** Sends an HTTP error that allows an immediate retry. */
  status?: number
}

export type Responder = (request: ModelRequest) => ModelResponse | Promise<ModelResponse>

export interface ModelServerOptions {
  firstTokenMs?: number
  tokensPerSecond?: number
}

export interface ModelServer {
  settings: ChatCompletionsSettings
  /** The production generator, addressed to this server. */
  generator: ContentGenerator
  requests: ModelRequest[]
  setResponder(responder: Responder): void
  /** Clears `requests` and the responder. */
  reset(): void
  close(): Promise<void>
}

export const estimateTokenCount = (text: string): number =>
  Math.ceil(text.length / CHARACTERS_PER_TOKEN)

async function readRequest(message: IncomingMessage): Promise<ModelRequest> {
  const body: any = await json(message)
  const [systemMessage, userMessage] = body.messages
  return {
    name: body.response_format.json_schema.name,
    instructions: systemMessage.content,
    data: JSON.parse(userMessage.content),
    body,
    url: message.url ?? '',
    authorization: message.headers.authorization,
  }
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json', 'retry-after': '0' })
  response.end(JSON.stringify(body))
}

/** Starts a Chat Completions server on a free loopback port. */
export async function startModelServer({
  firstTokenMs = 0,
  tokensPerSecond = Infinity,
}: ModelServerOptions = {}): Promise<ModelServer> {
  const requests: ModelRequest[] = []
  let responder: Responder = () => ({})

  const server = createServer(async (message, response) => {
    // The client may abort before it has sent the whole body.
    const request = await readRequest(message).catch(() => null)
    if (!request) return response.destroy()
    requests.push(request)
    const { status, output, finishReason = 'stop', ...result } = await responder(request)
    // Real servers quote the request in errors.
    if (status) return sendJson(response, status, { error: { message: JSON.stringify(request) } })

    const content =
      result.content ?? JSON.stringify(output ?? composeOutput(request.name, request.data))
    const outputTokenCount = estimateTokenCount(content)
    await delay(firstTokenMs + (outputTokenCount / tokensPerSecond) * 1000)
    sendJson(response, 200, {
      choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }],
      usage: {
        prompt_tokens: estimateTokenCount(JSON.stringify(request.body.messages)),
        completion_tokens: outputTokenCount,
      },
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const { port } = server.address() as AddressInfo
  const settings = {
    baseUrl: `http://127.0.0.1:${port}/v1`,
    apiKey: 'test-key',
    modelName: 'test-model',
  }
  return {
    settings,
    generator: createChatCompletionsGenerator(settings),
    requests,
    setResponder(nextResponder) {
      responder = nextResponder
    },
    reset() {
      requests.length = 0
      responder = () => ({})
    },
    async close() {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    },
  }
}

import { inspect } from 'node:util'
import { z } from 'zod'
import { startModelServer } from '@test/model/startModelServer'
import { createChatCompletionsGenerator } from './createChatCompletionsGenerator'
import { createUnconfiguredGenerator } from './createUnconfiguredGenerator'
import { InvalidOutputError } from './InvalidOutputError'

const request = {
  name: 'greeting',
  instructions: 'Greet the reader.',
  data: { note: 'private words' },
  outputSchema: z.object({ text: z.string() }),
  maxOutputTokens: 50,
  timeoutMs: 10_000,
}

let model

beforeEach(async () => {
  model = await startModelServer()
  model.setResponder(() => ({ output: { text: 'Hello' } }))
})

afterEach(() => model.close())

const getRejection = (overrides = {}) =>
  model.generator.generate({ ...request, ...overrides }).catch((error) => error)

test('when the output matches the schema, returns it', async () => {
  await expect(model.generator.generate(request)).resolves.toEqual({ text: 'Hello' })
})

test('when called, sends the key, model name, token limit and schema', async () => {
  await model.generator.generate(request)

  expect(model.requests[0]).toMatchObject({
    url: '/v1/chat/completions',
    authorization: 'Bearer test-key',
    body: {
      model: 'test-model',
      max_tokens: 50,
      response_format: { json_schema: { name: 'greeting', schema: { required: ['text'] } } },
    },
  })
})

test('when called, sends the data as JSON apart from the instructions', async () => {
  await model.generator.generate(request)

  expect(model.requests[0].body.messages).toEqual([
    { role: 'system', content: 'Greet the reader.' },
    { role: 'user', content: '{"note":"private words"}' },
  ])
})

test.each([
  ['malformed', { content: 'Hello there' }],
  ['truncated', { content: '{"text":"Hel', finishReason: 'length' }],
  ['fenced', { content: '```json\n{"text":"Hello"}\n```' }],
  ['empty', { content: '' }],
  ['empty at the token limit', { content: '', finishReason: 'length' }],
  ['of another shape', { output: { text: 7 } }],
])('when the output is %s, rejects with InvalidOutputError', async (_description, response) => {
  model.setResponder(() => response)

  expect(await getRejection()).toBeInstanceOf(InvalidOutputError)
})

test.each([429, 500])('when the first response is HTTP %i, retries', async (status) => {
  model.setResponder(() => (model.requests.length === 1 ? { status } : { output: { text: 'Hi' } }))

  await expect(model.generator.generate(request)).resolves.toEqual({ text: 'Hi' })
})

test('when every response is HTTP 500, gives up after two retries', async () => {
  model.setResponder(() => ({ status: 500 }))

  expect(await getRejection()).toMatchObject({
    code: 'generation-failed',
    message: 'Model request greeting failed: HTTP status 500',
  })
  expect(model.requests).toHaveLength(3)
})

test('when the key is refused, does not retry', async () => {
  model.setResponder(() => ({ status: 401 }))

  await getRejection()

  expect(model.requests).toHaveLength(1)
})

test('when the server never responds, rejects at timeoutMs', async () => {
  model.setResponder(() => new Promise(() => {}))

  expect(await getRejection({ timeoutMs: 50 })).toMatchObject({
    code: 'generation-failed',
    message: expect.stringContaining('TimeoutError'),
  })
})

test('when abortSignal fires, rejects', async () => {
  const abortController = new AbortController()
  model.setResponder(() => new Promise(() => abortController.abort()))

  expect(await getRejection({ abortSignal: abortController.signal })).toMatchObject({
    message: expect.stringContaining('AbortError'),
  })
})

test.each([
  ['an HTTP error', { status: 400 }],
  ['invalid output', { content: 'private words' }],
])('when %s quotes the prompt, the error holds none of it', async (_description, response) => {
  model.setResponder(() => response)

  expect(inspect(await getRejection(), { depth: null })).not.toContain('private words')
})

test('when the output is invalid, still reports its token usage', async () => {
  const onUsage = jest.fn()
  model.generator = createChatCompletionsGenerator({ ...model.settings, onUsage })
  model.setResponder(() => ({ content: 'not json' }))

  await getRejection()

  expect(onUsage).toHaveBeenCalledWith({ inputTokens: expect.any(Number), outputTokens: 2 })
})

test('when no model is configured, rejects with model-not-configured', async () => {
  await expect(createUnconfiguredGenerator().generate(request)).rejects.toMatchObject({
    code: 'model-not-configured',
  })
})

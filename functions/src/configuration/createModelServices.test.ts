import { z } from 'zod'
import { createModelServices } from './createModelServices'

const SETTINGS = { MODEL_BASE_URL: 'http://127.0.0.1/v1', MODEL_NAME: 'test' }

it('when MODEL_BASE_URL is empty, fails generation with model-not-configured', async () => {
  const { contentGenerator } = createModelServices({ MODEL_BASE_URL: '' })
  const result = contentGenerator.generate({
    name: 'reply',
    instructions: '',
    data: {},
    outputSchema: z.object({}),
    maxOutputTokens: 1,
    timeoutMs: 1,
  })

  await expect(result).rejects.toMatchObject({ code: 'model-not-configured' })
})

it('when MODEL_CONCURRENCY is set, uses it as a number', () => {
  expect(createModelServices({ ...SETTINGS, MODEL_CONCURRENCY: '4' }).modelConcurrency).toBe(4)
})

it('when settings are empty or invalid, names each without its value', () => {
  const environment = { ...SETTINGS, MODEL_NAME: '', MODEL_CONCURRENCY: 'many' }

  expect(() => createModelServices(environment)).toThrow(
    new Error('Invalid configuration: MODEL_NAME is missing, MODEL_CONCURRENCY is invalid'),
  )
})

import { z } from 'zod'
import { parseConfiguration } from '@domain/configuration'
import { createUnconfiguredGenerator, DEFAULT_MODEL_CONCURRENCY } from '../model'
import { createChatCompletionsGenerator } from '../model/createChatCompletionsGenerator'
import type { ServerServices } from '../services/ServerServices'

const modelSchema = z.object({
  MODEL_BASE_URL: z
    .string()
    .url()
    .regex(/^https?:\/\//),
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_CONCURRENCY: z.coerce.number().int().min(1).default(DEFAULT_MODEL_CONCURRENCY),
})

/** There is no default address: without `MODEL_BASE_URL`, generation fails with a typed code. */
export function createModelServices(
  environment: Record<string, string | undefined>,
): Pick<ServerServices, 'contentGenerator' | 'modelConcurrency'> {
  if (!environment.MODEL_BASE_URL) {
    return {
      contentGenerator: createUnconfiguredGenerator(),
      modelConcurrency: DEFAULT_MODEL_CONCURRENCY,
    }
  }

  const settings = parseConfiguration(modelSchema, environment)
  return {
    contentGenerator: createChatCompletionsGenerator({
      baseUrl: settings.MODEL_BASE_URL,
      apiKey: settings.MODEL_API_KEY,
      modelName: settings.MODEL_NAME,
    }),
    modelConcurrency: settings.MODEL_CONCURRENCY,
  }
}

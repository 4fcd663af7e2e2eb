import { createOpenAICompatible } from '@ai-sdk/openai-compatible'
import {
  APICallError,
  generateText,
  NoObjectGeneratedError,
  NoOutputGeneratedError,
  Output,
  RetryError,
} from 'ai'
import { AppError } from '@domain/errors'
import type { ContentGenerator } from './ContentGenerator'
import { InvalidOutputError } from './InvalidOutputError'

/** Retries of HTTP 429, 5xx and network errors, all within the request's `timeoutMs`. */
const MAX_RETRY_COUNT = 2

export interface TokenUsage {
  inputTokens: number
  outputTokens: number
}

export interface ChatCompletionsSettings {
  /** The address that precedes `/chat/completions`. */
  baseUrl: string
  /** Omitted for a server that needs no key. */
  apiKey?: string
  modelName: string
  /** Called for each response, also when its output fails validation. */
  onUsage?: (usage: TokenUsage) => void
}

/** The SDK's errors hold the prompt and the output, so only the class or HTTP status is kept. */
function toSafeError(error: unknown, requestName: string): AppError {
  if (NoObjectGeneratedError.isInstance(error) || NoOutputGeneratedError.isInstance(error)) {
    return new InvalidOutputError(requestName)
  }
  const cause = RetryError.isInstance(error) ? error.lastError : error
  const reason = APICallError.isInstance(cause)
    ? `HTTP status ${cause.statusCode ?? 'none'}`
    : (cause as Error).name
  return new AppError('generation-failed', `Model request ${requestName} failed: ${reason}`)
}

export function createChatCompletionsGenerator({
  baseUrl,
  apiKey,
  modelName,
  onUsage,
}: ChatCompletionsSettings): ContentGenerator {
  const model = createOpenAICompatible({
    name: 'operator',
    baseURL: baseUrl,
    apiKey,
    supportsStructuredOutputs: true,
  }).chatModel(modelName)

  return {
    async generate(request) {
      try {
        const result = await generateText({
          model,
          system: request.instructions,
          prompt: JSON.stringify(request.data),
          output: Output.object({ name: request.name, schema: request.outputSchema }),
          maxOutputTokens: request.maxOutputTokens,
          maxRetries: MAX_RETRY_COUNT,
          timeout: request.timeoutMs,
          abortSignal: request.abortSignal,
          onStepFinish: ({ usage }) =>
            onUsage?.({
              inputTokens: usage.inputTokens ?? 0,
              outputTokens: usage.outputTokens ?? 0,
            }),
        })
        return result.output
      } catch (error) {
        throw toSafeError(error, request.name)
      }
    },
  }
}

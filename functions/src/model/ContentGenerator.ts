import type { z } from 'zod'

export interface GenerationRequest<Output> {
  /** Names the kind of content, and is sent as the name of the output schema. */
  name: string
  /** The system prompt. It never holds user text. */
  instructions: string
  /** Sent as JSON in the user message, which keeps user text delimited as data. */
  data: object
  outputSchema: z.ZodType<Output>
  maxOutputTokens: number
  timeoutMs: number
  abortSignal?: AbortSignal
}

export interface ContentGenerator {
  /** Rejects with `generation-failed` or `model-not-configured`. */
  generate<Output>(request: GenerationRequest<Output>): Promise<Output>
}

import type { ContentGenerator, GenerationRequest } from './ContentGenerator'
import { InvalidOutputError } from './InvalidOutputError'

/**
 * Returns what `parseOutput` makes of the model's output. When the output fails its schema, or
 * `parseOutput` returns null, it regenerates once and then rejects with `InvalidOutputError`.
 */
export async function generateValidated<Output, Result>(
  generator: ContentGenerator,
  request: GenerationRequest<Output>,
  parseOutput: (output: Output) => Result | null,
): Promise<Result> {
  async function generateOnce(): Promise<Result> {
    const result = parseOutput(await generator.generate(request))
    if (result === null) throw new InvalidOutputError(request.name)
    return result
  }

  try {
    return await generateOnce()
  } catch (error) {
    if (error instanceof InvalidOutputError) return generateOnce()
    throw error
  }
}

import { AppError } from '@domain/errors'
import { type ChapterOutput, type ContentGenerator, InvalidOutputError } from '@functions/model'
import {
  type ChatCompletionsSettings,
  createChatCompletionsGenerator,
} from '@functions/model/createChatCompletionsGenerator'
import { hasUnsupportedAssumption } from '@functions/plans'
import { generateChapters } from '@functions/plans/generateChapters'
import { generateQuestions } from '@functions/plans/generateQuestions'
import { listTaskTexts } from '@functions/plans/parseTask'
import type { EvalCase } from './evalCases'

export interface EvalResult {
  /** `ready`, or the error code. */
  outcome: string
  requests: number
  schemaFailures: number
  /** Generated tasks with an unsupported assumption, counted before validation removes them. */
  assumptionViolations: number
  fallbackPercent: number
  planSeconds: number
  inputTokens: number
  outputTokens: number
}

/** Returns a generator that adds each request's figures to `result`. */
function createMeasuredGenerator(
  settings: ChatCompletionsSettings,
  { reader }: EvalCase,
  result: EvalResult,
): ContentGenerator {
  const generator = createChatCompletionsGenerator({
    ...settings,
    onUsage({ inputTokens, outputTokens }) {
      result.inputTokens += inputTokens
      result.outputTokens += outputTokens
    },
  })

  return {
    async generate(request) {
      result.requests += 1
      try {
        const output = await generator.generate(request)
        const tasks = request.name === 'chapter' ? (output as ChapterOutput).tasks : []
        result.assumptionViolations += tasks.filter((task) =>
          hasUnsupportedAssumption(listTaskTexts(task), reader.circumstances),
        ).length
        return output
      } catch (error) {
        if (error instanceof InvalidOutputError) result.schemaFailures += 1
        throw error
      }
    },
  }
}

/** Generates the case's questionnaire and plan with the production prompts and validation. */
export async function evaluateCase(
  settings: ChatCompletionsSettings,
  concurrency: number,
  evalCase: EvalCase,
): Promise<EvalResult> {
  const { book, reader } = evalCase
  const result: EvalResult = {
    outcome: 'ready',
    requests: 0,
    schemaFailures: 0,
    assumptionViolations: 0,
    fallbackPercent: 0,
    planSeconds: 0,
    inputTokens: 0,
    outputTokens: 0,
  }
  const generator = createMeasuredGenerator(settings, evalCase, result)

  try {
    await generateQuestions(generator, book, { ...reader, circumstances: [], answers: [] })
    const startTime = performance.now()
    const chapters = await generateChapters({ generator, concurrency, book, reader })
    const taskCount = chapters.flatMap(({ tasks }) => tasks).length
    const fallbackTaskCount = chapters.reduce((sum, chapter) => sum + chapter.fallbackTaskCount, 0)
    return {
      ...result,
      fallbackPercent: Math.round((fallbackTaskCount / taskCount) * 100),
      planSeconds: Number(((performance.now() - startTime) / 1000).toFixed(1)),
    }
  } catch (error) {
    if (error instanceof AppError) return { ...result, outcome: error.code }
    throw error
  }
}

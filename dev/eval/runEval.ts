import { DEFAULT_MODEL_CONCURRENCY } from '@functions/model'
import { EVAL_CASES } from './evalCases'
import { type EvalResult, evaluateCase } from './evaluateCase'

/** Returns the exit code: 1 when a setting is missing or a case has an unexpected outcome. */
async function runEval(): Promise<number> {
  const baseUrl = process.env.MODEL_BASE_URL
  const modelName = process.env.MODEL_NAME
  const apiKey = process.env.MODEL_API_KEY
  const concurrency = Number(process.env.MODEL_CONCURRENCY || DEFAULT_MODEL_CONCURRENCY)
  if (!baseUrl || !modelName) {
    console.error('Set MODEL_BASE_URL and MODEL_NAME, and MODEL_API_KEY if the server needs one.')
    return 1
  }

  const results: Record<string, EvalResult> = {}
  for (const evalCase of EVAL_CASES) {
    console.log(`Running: ${evalCase.name}`)
    results[evalCase.name] = await evaluateCase(
      { baseUrl, apiKey, modelName },
      concurrency,
      evalCase,
    )
  }
  console.table(results)

  const failedCases = EVAL_CASES.filter(
    ({ name, expectedOutcome }) => results[name]?.outcome !== expectedOutcome,
  )
  for (const { name, expectedOutcome } of failedCases) {
    console.error(`Case "${name}" did not end in ${expectedOutcome}`)
  }
  return failedCases.length === 0 ? 0 : 1
}

void runEval().then((exitCode) => {
  process.exitCode = exitCode
})

import { composeOutput } from '@dev/fakes/createFakeContentGenerator'
import { startModelServer } from '@test/model/startModelServer'
import { EVAL_CASES } from './evalCases'
import { evaluateCase } from './evaluateCase'

const [catalogCase] = EVAL_CASES

let model

beforeEach(async () => {
  model = await startModelServer()
})

afterEach(() => model.close())

test.each(EVAL_CASES)(
  'when the model behaves, "$name" has its expected outcome',
  async (evalCase) => {
    const result = await evaluateCase(model.settings, 4, evalCase)

    expect(result).toMatchObject({ outcome: evalCase.expectedOutcome, schemaFailures: 0 })
    expect(result.outputTokens).toBeGreaterThan(0)
  },
)

test('when no output is JSON, reports every request as a schema failure', async () => {
  model.setResponder(() => ({ content: 'not json' }))

  expect(await evaluateCase(model.settings, 4, catalogCase)).toMatchObject({
    schemaFailures: model.requests.length,
    fallbackPercent: 100,
  })
})

test('when a task assumes children, reports the violation that regeneration removed', async () => {
  model.setResponder(({ name, data }) => {
    if (model.requests.length !== 2) return {}
    const output = composeOutput(name, data)
    output.tasks[0].instruction = 'Read to your children tonight.'
    return { output }
  })

  expect(await evaluateCase(model.settings, 1, catalogCase)).toMatchObject({
    assumptionViolations: 1,
    fallbackPercent: 0,
  })
})

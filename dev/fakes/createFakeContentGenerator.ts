import type { ContentGenerator } from '@functions/model'
import {
  composeChatAnswer,
  composeMorningLine,
  composeReply,
  composeSealQuestion,
} from './content/composeMentorText'
import { composeChapter, composeOutline, composeQuestionnaire } from './content/composePlanContent'

/** By request name. */
const COMPOSERS: Record<string, (data: never) => unknown> = {
  questionnaire: composeQuestionnaire,
  outline: composeOutline,
  chapter: composeChapter,
  reply: composeReply,
  sealQuestion: composeSealQuestion,
  morning: composeMorningLine,
  chat: composeChatAnswer,
}

/** Returns the output for the request called `name`. The same `data` gives the same output. */
export function composeOutput(name: string, data: object): unknown {
  const compose = COMPOSERS[name]
  if (!compose) throw new Error(`No composer for request name ${name}`)
  return compose(data as never)
}

/** Stands in for a model, with text composed from the request's data. */
export function createFakeContentGenerator(): ContentGenerator {
  return {
    generate: async ({ name, data, outputSchema }) => outputSchema.parse(composeOutput(name, data)),
  }
}

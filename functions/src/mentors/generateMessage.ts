import { countWords } from '@domain/text'
import {
  type ContentGenerator,
  generateValidated,
  type GenerationRequest,
  type MessageOutput,
} from '../model'

export const MAX_MESSAGE_WORD_COUNT = 80

/** Bounds text in a script without spaces. */
const MAX_MESSAGE_LENGTH = 800

/** Returns the leading sentences of `text` that fit the limits, which may be none. */
function keepSentencesWithinLimit(text: string): string {
  let keptText = ''
  for (const sentence of text.split(/(?<=[.?!…]\s|[。？！])/)) {
    const longerText = keptText + sentence
    if (countWords(longerText) > MAX_MESSAGE_WORD_COUNT || longerText.length > MAX_MESSAGE_LENGTH) {
      break
    }
    keptText = longerText
  }
  return keptText.trim()
}

/** Resolves with output that has `isCrisis` set, or a non-empty `text` within the word limit. */
export function generateMessage<Output extends MessageOutput>(
  generator: ContentGenerator,
  request: GenerationRequest<Output>,
): Promise<Output> {
  return generateValidated(generator, request, (output) => {
    const text = keepSentencesWithinLimit(output.text)
    return output.isCrisis || text !== '' ? { ...output, text } : null
  })
}

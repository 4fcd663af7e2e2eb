import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

export { countGraphemes }

export interface TextLimit {
  maxGraphemes: number
  maxBytes: number
}

export const NOTE_LIMIT: TextLimit = { maxGraphemes: 2000, maxBytes: 64 * 1024 }
export const CHAT_MESSAGE_LIMIT: TextLimit = { maxGraphemes: 1000, maxBytes: 32 * 1024 }
export const SHORT_TEXT_LIMIT: TextLimit = { maxGraphemes: 200, maxBytes: 8 * 1024 }

export function isWithinLimit(text: string, limit: TextLimit): boolean {
  // A UTF-16 unit is at least one UTF-8 byte, so the first check refuses huge input without a scan.
  return (
    text.length <= limit.maxBytes &&
    new TextEncoder().encode(text).length <= limit.maxBytes &&
    countGraphemes(text) <= limit.maxGraphemes
  )
}

/** A string within `limit`, trimmed. `parseInput` reports a longer one as `text-too-long`. */
export function createTextSchema(limit: TextLimit, minLength = 0): z.ZodEffects<z.ZodString> {
  return z
    .string()
    .trim()
    .min(minLength)
    .refine((text) => isWithinLimit(text, limit), { params: { errorCode: 'text-too-long' } })
}

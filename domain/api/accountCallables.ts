import { z } from 'zod'
import { GOALS } from '../books'
import { timeZoneSchema } from '../calendar'
import type { ErrorCode } from '../errors'

export const MIN_AGE = 13
export const MAX_AGE = 99
export const MAX_GOAL_COUNT = 5
export const MAX_COMMANDS_PER_CALL = 100

export const createAccountSchema = z.object({
  age: z.number().int().min(MIN_AGE).max(MAX_AGE),
  goals: z.array(z.enum(GOALS)).min(1).max(MAX_GOAL_COUNT),
  aiConsent: z.boolean(),
  timeZone: timeZoneSchema,
})

/** Each command is validated on its own, so that a malformed one blocks no other. */
export const applyCommandsSchema = z.object({
  commands: z.array(z.unknown()).max(MAX_COMMANDS_PER_CALL),
})

export interface CommandOutcome {
  /** Null when the command was applied. */
  rejection: ErrorCode | null
}

export interface AccountCallables {
  createAccount: { request: z.infer<typeof createAccountSchema>; response: null }
  applyCommands: {
    request: z.infer<typeof applyCommandsSchema>
    /** In the order of `commands`. */
    response: { outcomes: CommandOutcome[] }
  }
}

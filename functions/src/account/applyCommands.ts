import { z } from 'zod'
import { applyCommandsSchema, type CommandOutcome } from '@domain/api'
import { runCommand } from '@domain/commands'
import { AppError } from '@domain/errors'
import type { RecordSet } from '@domain/records'
import type { Handler, HandlerContext } from '../callables/Handler'
import { commitRecords, getPrivatePath } from '../store'

/** Keeps a transaction of the largest notes far below Firestore's 10 MiB. */
const COMMANDS_PER_TRANSACTION = 25

const commandIdSchema = z.object({ id: z.string().uuid() })

function getOutcomePath(userId: string, command: unknown): string | null {
  const { data } = commandIdSchema.safeParse(command)
  return data ? getPrivatePath(userId, `command:${data.id}`) : null
}

async function getOutcome(
  records: RecordSet,
  command: unknown,
  now: Date,
): Promise<CommandOutcome> {
  try {
    await runCommand(records, command, now)
    return { rejection: null }
  } catch (error) {
    if (error instanceof AppError) return { rejection: error.code }
    throw error
  }
}

/** Stores each outcome, rejections too, with the command's effect, so that a replay repeats it. */
function commitCommands(
  { store, clock, userId }: HandlerContext,
  commands: unknown[],
): Promise<CommandOutcome[]> {
  return commitRecords(store, userId, async (records, transaction) => {
    const paths = commands.map((command) => getOutcomePath(userId, command))
    const validPaths = paths.filter((path) => path !== null)
    const documents = (await transaction.getAll(validPaths)) as (CommandOutcome | undefined)[]
    const outcomesByPath = new Map(validPaths.map((path, index) => [path, documents[index]]))

    const outcomes: CommandOutcome[] = []
    for (const [index, path] of paths.entries()) {
      if (path === null) {
        outcomes.push({ rejection: 'invalid-input' })
        continue
      }
      const storedOutcome = outcomesByPath.get(path)
      const outcome = storedOutcome ?? (await getOutcome(records, commands[index], clock.now()))
      if (!storedOutcome) transaction.set(path, outcome)
      outcomesByPath.set(path, outcome)
      outcomes.push(outcome)
    }
    return outcomes
  })
}

export const applyCommands: Handler<'applyCommands'> = {
  schema: applyCommandsSchema,
  timeoutSeconds: 60,

  async handle(context, { commands }) {
    const outcomes: CommandOutcome[] = []
    for (let start = 0; start < commands.length; start += COMMANDS_PER_TRANSACTION) {
      const batch = commands.slice(start, start + COMMANDS_PER_TRANSACTION)
      outcomes.push(...(await commitCommands(context, batch)))
    }
    return { outcomes }
  },
}

import {
  type Connection,
  getLocalValue,
  getNewNoteDraftKey,
  getNoteEditDraftKey,
  setLocalValue,
} from '@/data'
import type { Command } from '@domain/commands'
import { listOutboxEntries, removeOutboxEntries } from './outbox'
import type { SyncContext } from './SyncContext'

/** The server accepts every valid note. Should it refuse one, the text returns to its editor. */
async function restoreDraft(connection: Connection, command: Command): Promise<void> {
  if (command.type !== 'saveNote' && command.type !== 'editNote') return
  const key =
    command.type === 'saveNote'
      ? getNewNoteDraftKey(command.payload.target)
      : getNoteEditDraftKey(command.payload.noteId)
  const draft = await getLocalValue<string>(connection, key)
  await setLocalValue(connection, key, [command.payload.text, draft].filter(Boolean).join('\n\n'))
}

/** Sends the outbox in order until it is empty. An entry leaves only once the server answered it. */
export async function pushCommands(context: SyncContext): Promise<void> {
  const { database, backend, batchSizes } = context
  for (;;) {
    const entries = await database.read((connection) =>
      listOutboxEntries(connection, batchSizes.commandsPerPush),
    )
    const lastEntry = entries.at(-1)
    if (!lastEntry) return

    const commands = entries.map((entry) => entry.command)
    // The user can sign in to another account between two batches.
    await context.assertSignedIn()
    const { outcomes } = await backend.call('applyCommands', { commands })
    await database.write(async (connection) => {
      for (const [index, command] of commands.entries()) {
        if (outcomes[index]?.rejection) await restoreDraft(connection, command)
      }
      await removeOutboxEntries(connection, lastEntry.sequence)
    })
    for (const { rejection } of outcomes) if (rejection) context.onCommandRejected(rejection)
  }
}

import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { getNewNoteDraftKey, getNoteEditDraftKey, listLocalValues } from '@/data'
import type { StackRoutes } from '@/routes'
import { type LocalReader, readLocal, type Session } from '@/session'
import { noteTargetSchema } from '@domain/notes'
import { extendsStem } from '@domain/text'

const NEW_NOTE_PREFIX = getNewNoteDraftKey({ type: 'task', id: '' })
const NOTE_EDIT_PREFIX = getNoteEditDraftKey('')

/**
 * Returns the editor's parameters for a note that was typed and not saved. The screen on which it
 * was typed may be gone: its day can end, and another device can seal it or delete the note.
 */
export async function findUnsavedNote({
  connection,
  records,
}: LocalReader): Promise<StackRoutes['NoteEditor'] | null> {
  for (const [id, text] of await listLocalValues<string>(connection, NEW_NOTE_PREFIX)) {
    const stem = (await records.find('task', id))?.stem ?? null
    const target = noteTargetSchema.parse({ type: id.split(':')[0], id })
    if (extendsStem(text, stem)) return { target }
  }
  for (const [noteId, text] of await listLocalValues<string>(connection, NOTE_EDIT_PREFIX)) {
    const note = await records.find('note', noteId)
    if (text.trim() && text.trim() !== note?.text) return { noteId }
  }
  return null
}

export function unsavedNoteQuery(
  session: Session,
): UseQueryOptions<StackRoutes['NoteEditor'] | null> {
  return queryOptions<StackRoutes['NoteEditor'] | null>({
    queryKey: ['unsavedNote'],
    queryFn: () => readLocal(session, findUnsavedNote),
    // Typing refreshes no query, so this one reads again whenever it is enabled.
    staleTime: 0,
  })
}

import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { createRecordSet, getLocalValue, getNoteEditDraftKey, setLocalValue } from '@/data'
import { dispatch, type Session } from '@/session'
import { getNoteTarget } from '@domain/notes'
import type { Note } from '@domain/records'

/**
 * Returns the note with the `version` that its edit started from. A restored draft keeps its
 * original version, so that it cannot overwrite text written elsewhere in the meantime, and can
 * still be saved after another device has deleted the note.
 */
export function beginNoteEdit(session: Session, noteId: string): Promise<Note | null> {
  return session.database.write(async (connection) => {
    const note = await createRecordSet(connection).find('note', noteId)
    const baseKey = `noteEditBase:${noteId}`
    const hasDraft = (await getLocalValue(connection, getNoteEditDraftKey(noteId))) !== null
    const base = hasDraft ? await getLocalValue<Note>(connection, baseKey) : null
    if (base) return { ...base, text: note?.text ?? '' }
    // Stored without its text, of which no copy may outlive the note.
    if (note) await setLocalValue(connection, baseKey, { ...note, text: '' })
    return note
  })
}

/** Reads once per editor: a change on another device must not replace what is being edited. */
export function noteEditQuery(session: Session, noteId: string): UseQueryOptions<Note | null> {
  return queryOptions<Note | null>({
    queryKey: ['noteEdit', noteId],
    queryFn: () => beginNoteEdit(session, noteId),
    gcTime: 0,
    meta: { recordTypes: [] },
  })
}

/** `note` comes from `beginNoteEdit`. */
export function editNote(session: Session, note: Note, text: string): Promise<void> {
  const payload = {
    noteId: note.id,
    baseVersion: note.version,
    target: getNoteTarget(note),
    date: note.date,
    text,
  }
  return dispatch(session, () => [{ type: 'editNote', payload }], {
    draftKey: getNoteEditDraftKey(note.id),
  })
}

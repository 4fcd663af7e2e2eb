import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { getNoteTarget } from '@domain/notes'
import type { Note } from '@domain/records'
import { createRecordSet, getLocalValue, getNoteEditDraftKey, setLocalValue } from '@/data'
import { dispatch, type Session } from '@/session'

/**
 * Returns the note with the `version` that its edit started from. A restored draft keeps its
 * original version, so that it cannot overwrite text written elsewhere in the meantime.
 */
export function beginNoteEdit(session: Session, noteId: string): Promise<Note | null> {
  return session.database.write(async (connection) => {
    const note = await createRecordSet(connection).find('note', noteId)
    if (!note) return null
    const versionKey = `noteEditVersion:${noteId}`
    const hasDraft = (await getLocalValue(connection, getNoteEditDraftKey(noteId))) !== null
    if (!hasDraft) await setLocalValue(connection, versionKey, note.version)
    const version = await getLocalValue<string>(connection, versionKey)
    return { ...note, version: version ?? note.version }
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

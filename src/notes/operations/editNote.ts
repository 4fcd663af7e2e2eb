import { getNoteTarget } from '@domain/notes'
import type { Note } from '@domain/records'
import { getNoteEditDraftKey } from '@/data'
import { dispatch, type Session } from '@/session'

/** `note` is the version that the edit started from. */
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

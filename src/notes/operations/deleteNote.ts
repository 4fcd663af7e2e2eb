import { getNoteEditDraftKey } from '@/data'
import { dispatch, type Session } from '@/session'
import type { Note } from '@domain/records'

export function deleteNote(session: Session, note: Note): Promise<void> {
  const payload = { noteId: note.id, baseVersion: note.version }
  return dispatch(session, () => [{ type: 'deleteNote', payload }], {
    draftKey: getNoteEditDraftKey(note.id),
  })
}

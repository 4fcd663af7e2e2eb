import { getNewNoteDraftKey } from '@/data'
import { dispatch, type Session } from '@/session'
import type { NoteTarget } from '@domain/notes'

export function saveNote(session: Session, target: NoteTarget, text: string): Promise<void> {
  return dispatch(session, ({ date }) => [{ type: 'saveNote', payload: { target, text, date } }], {
    draftKey: getNewNoteDraftKey(target),
  })
}

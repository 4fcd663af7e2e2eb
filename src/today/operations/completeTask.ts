import { getNewNoteDraftKey } from '@/data'
import { dispatch, type Session } from '@/session'
import type { Action } from '@domain/commands'

/** Completes a Do task. An empty `noteText` saves no note. */
export function completeTask(session: Session, taskId: string, noteText: string): Promise<void> {
  const target = { type: 'task', id: taskId } as const
  return dispatch(
    session,
    ({ date }) => {
      const actions: Action[] = [{ type: 'completeTask', payload: { taskId, date } }]
      if (noteText) actions.push({ type: 'saveNote', payload: { target, text: noteText, date } })
      return actions
    },
    { draftKey: getNewNoteDraftKey(target) },
  )
}

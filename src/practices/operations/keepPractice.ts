import { dispatch, type Session } from '@/session'

/** Removes `replacedPracticeId` and keeps the task in one command, so neither happens alone. */
export function keepPractice(
  session: Session,
  taskId: string,
  replacedPracticeId: string | null = null,
): Promise<void> {
  const payload = { taskId, replacedPracticeId }
  return dispatch(session, () => [{ type: 'keepPractice', payload }])
}

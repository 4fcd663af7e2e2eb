import { dispatch, readLocal, type Session } from '@/session'

export async function skipTask(
  session: Session,
  { id: taskId, planId }: { id: string; planId: string },
): Promise<{ isBookFinished: boolean }> {
  await dispatch(session, ({ date }) => [{ type: 'skipTask', payload: { taskId, date } }])
  const plan = await readLocal(session, ({ records }) => records.get('plan', planId))
  return { isBookFinished: plan.finishedOn !== null }
}

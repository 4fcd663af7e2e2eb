import { dispatch, type Session } from '@/session'

/** The book limit depends on the server's state, so this rejects with `offline` without it. */
export async function resumeBook(session: Session, planId: string): Promise<void> {
  await session.sync.synchronize()
  await dispatch(session, () => [{ type: 'resumeBook', payload: { planId } }])
}
